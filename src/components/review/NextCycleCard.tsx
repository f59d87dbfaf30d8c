import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatSeason } from '../../domain/format';
import { canStartNextCycle, getNightOpeningTime, getSeasonYear } from '../../domain/season';
import { useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { AppText, Button, Card, CardCaption } from '../common';

function describeStart(now: Date): string {
  const lastSealingTime = getNightOpeningTime({ year: getSeasonYear(now), startDay: 25 }, 1);
  return now < lastSealingTime
    ? 'Deine Wünsche versiegelst du vor der ersten Nacht am 24. oder 25. Dezember.'
    : 'Die Rauhnächte haben begonnen. Du kannst jederzeit einsteigen.';
}

/** Offers the next cycle from 1 October. */
export function NextCycleCard(): ReactElement | null {
  const navigation = useNavigation();
  const { year } = useCurrentCycleWhileFocused();
  const now = useNow();
  if (!canStartNextCycle(year, now)) return null;
  return (
    <Card>
      <CardCaption icon="snow-outline" label="Ein neuer Winter" />
      <AppText variant="quote" centered>
        {`Rauhnächte ${formatSeason(getSeasonYear(now))}`}
      </AppText>
      <AppText variant="label" color="textSecondary" centered>
        {`${describeStart(now)} Was du bisher geschrieben hast, bleibt im Archiv.`}
      </AppText>
      <Button
        label="Neue Rauhnächte vorbereiten"
        onPress={() => navigation.navigate('NextCycle')}
      />
    </Card>
  );
}
