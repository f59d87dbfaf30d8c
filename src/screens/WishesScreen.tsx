import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Screen } from '../components/common';
import { CeremonyScreen, useSlipWidth } from '../components/release/CeremonyScreen';
import { PaperRitual } from '../components/wishes/PaperRitual';
import { describeReleases } from '../components/wishes/releaseTexts';
import { SlipStack } from '../components/wishes/SlipStack';
import { WishesEditor } from '../components/wishes/WishesEditor';
import { formatSeason } from '../domain/format';
import { isSealingOpen } from '../domain/wishes';
import { useCurrentCycle } from '../hooks/useCycles';
import { useNow } from '../hooks/useNow';

export function WishesScreen(): ReactElement {
  const navigation = useNavigation();
  const cycle = useCurrentCycle();
  const now = useNow();
  const slipWidth = useSlipWidth();
  const { wishes } = cycle;
  const [wasDraftOnEntry] = useState(wishes.status === 'draft');

  if (wishes.status === 'sealed') {
    return (
      <CeremonyScreen
        overline={`Rauhnächte ${formatSeason(cycle.year)}`}
        title="Versiegelt"
        text={
          wishes.releases.length > 0
            ? describeReleases(wishes)
            : 'Deine Wünsche sind gemischt und verwahrt. Zwölf lässt du los, einer bleibt bei dir.'
        }
        actions={<Button label="Fertig" onPress={() => navigation.goBack()} />}
      >
        <SlipStack width={slipWidth} playsSealing={wasDraftOnEntry} />
      </CeremonyScreen>
    );
  }
  if (isSealingOpen(cycle, now)) return <WishesEditor cycle={cycle} drafts={wishes.drafts} />;
  return (
    <Screen title="Dreizehn Wünsche">
      <PaperRitual drafts={wishes.drafts} />
    </Screen>
  );
}
