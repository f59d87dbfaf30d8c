import type { ReactElement } from 'react';
import { CycleLoader } from '../components/archive/CycleLoader';
import { Screen } from '../components/common';
import { CycleReview } from '../components/review/CycleReview';
import { formatSeason } from '../domain/format';
import { useRouteParams } from '../hooks/useRouteParams';

export function ReviewScreen(): ReactElement {
  const params = useRouteParams<'Review'>();
  return (
    <CycleLoader year={params?.year} title="Rückblick">
      {(cycle) => (
        <Screen title={`Rückblick ${formatSeason(cycle.year)}`}>
          <CycleReview cycle={cycle} />
        </Screen>
      )}
    </CycleLoader>
  );
}
