import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../components/common';
import { CeremonyScreen, useSlipWidth } from '../components/release/CeremonyScreen';
import { ReleasedView } from '../components/release/ReleasedView';
import { ReleaseStage } from '../components/release/ReleaseStage';
import { Slip } from '../components/release/Slip';
import { formatDay, formatNight } from '../domain/format';
import { getNightDate } from '../domain/season';
import { getReleaseStatus } from '../domain/wishes';
import { useAccessContext } from '../hooks/useAccessContext';
import { useCurrentCycle } from '../hooks/useCycles';
import { useRouteParams } from '../hooks/useRouteParams';
import { useWishRelease } from '../hooks/useWishRelease';

export function ReleaseScreen(): ReactElement {
  const navigation = useNavigation();
  const { night } = useRouteParams<'Release'>();
  const cycle = useCurrentCycle();
  const status = getReleaseStatus(cycle, night, useAccessContext());
  const wishRelease = useWishRelease(cycle.year, night);
  const slipWidth = useSlipWidth();
  const isReleasing = wishRelease.phase !== 'idle' && wishRelease.phase !== 'done';

  if (status === 'available' || isReleasing) return <ReleaseStage night={night} {...wishRelease} />;
  if (status === 'released') return <ReleasedView cycle={cycle} night={night} />;
  if (status === 'unsealed') {
    return (
      <CeremonyScreen
        overline={formatNight(night)}
        title="Kein Wunsch ist versiegelt"
        text="Die Zeit zum Versiegeln endete mit der ersten Nacht. Mit Zetteln aus Papier kannst du trotzdem mitmachen. Wie das geht, steht in der Vorbereitung."
        actions={
          <Button label="Zur Vorbereitung" onPress={() => navigation.navigate('Preparation')} />
        }
      >
        <Slip width={slipWidth} hasSeal={false} />
      </CeremonyScreen>
    );
  }
  return (
    <CeremonyScreen
      overline={formatNight(night)}
      title="Noch ist es zu früh"
      text={`Diesen Wunsch kannst du ab dem ${formatDay(getNightDate(cycle, night))}, 18:00, loslassen.`}
      actions={<Button label="Zurück" variant="secondary" onPress={() => navigation.goBack()} />}
    >
      <Slip width={slipWidth} hasSeal={cycle.wishes.status === 'sealed'} />
    </CeremonyScreen>
  );
}
