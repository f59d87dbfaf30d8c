import type { ReactElement } from 'react';
import { LicenseSection } from '../components/about/LicenseSection';
import { Screen } from '../components/common';
import { FONT_LICENSES, LIBRARY_LICENSES } from '../content/licenses';

export function LicensesScreen(): ReactElement {
  return (
    <Screen title="Lizenzen">
      <LicenseSection group={FONT_LICENSES} />
      <LicenseSection group={LIBRARY_LICENSES} />
    </Screen>
  );
}
