import type { ReactElement } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { MonthPage } from '../components/months/MonthPage';
import { useRouteParams } from '../hooks/useRouteParams';

export function MonthScreen(): ReactElement {
  const { month, year } = useRouteParams<'Month'>();
  return (
    <CycleLoader year={year} title="Monatsseite">
      {(cycle) => <MonthPage cycle={cycle} month={month} />}
    </CycleLoader>
  );
}
