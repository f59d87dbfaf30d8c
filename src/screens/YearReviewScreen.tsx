import type { ReactElement } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { YearReview } from '../components/months/YearReview';
import { useRouteParams } from '../hooks/useRouteParams';

export function YearReviewScreen(): ReactElement {
  const params = useRouteParams<'YearReview'>();
  return (
    <CycleLoader year={params?.year} title="Jahresrückblick">
      {(cycle) => <YearReview cycle={cycle} />}
    </CycleLoader>
  );
}
