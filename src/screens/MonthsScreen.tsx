import type { ReactElement } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { MonthOverview } from '../components/months/MonthOverview';
import { useRouteParams } from '../hooks/useRouteParams';

export function MonthsScreen(): ReactElement {
  const params = useRouteParams<'Months'>();
  return (
    <CycleLoader year={params?.year} title="Monatsseiten">
      {(cycle) => <MonthOverview cycle={cycle} />}
    </CycleLoader>
  );
}
