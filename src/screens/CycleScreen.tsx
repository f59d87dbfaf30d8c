import type { ReactElement } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { CyclePage } from '../components/archive/CyclePage';
import { useRouteParams } from '../hooks/useRouteParams';

export function CycleScreen(): ReactElement {
  const { year } = useRouteParams<'Cycle'>();
  return (
    <CycleLoader year={year} title="Archiv">
      {(cycle) => <CyclePage cycle={cycle} />}
    </CycleLoader>
  );
}
