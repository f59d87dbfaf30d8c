import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { toDateString } from '../../domain/calendar';
import { formatDay, formatNight } from '../../domain/format';
import { isNightClosed } from '../../domain/nightEntries';
import { getNightDate, getNightOpeningTime, hasNightAction } from '../../domain/season';
import { useNow } from '../../hooks/useNow';
import { AppText, Button, Card, CardCaption } from '../common';
import type { NightSectionProps } from '../night/nightProps';
import { ThemeSummary } from '../night/ThemeSummary';
import { Countdown } from './Countdown';

/** The featured night before its opening, while it is open, and once it is closed. */
export function TonightCard({ cycle, night, access }: NightSectionProps): ReactElement {
  const navigation = useNavigation();
  const today = toDateString(useNow());
  const handleOpen = (): void => navigation.navigate('Night', { night });

  if (!access.isOpen) {
    const date = getNightDate(cycle, night);
    const opening = date === today ? 'um 18:00' : `am ${formatDay(date)}`;
    return (
      <Card>
        <CardCaption icon="hourglass-outline" label={`Die Nacht öffnet sich ${opening}`} />
        <Countdown target={getNightOpeningTime(cycle, night)} />
        <Button
          label={`${formatNight(night)} ${access.canReadStory ? 'lesen' : 'ansehen'}`}
          onPress={handleOpen}
        />
      </Card>
    );
  }
  if (isNightClosed(cycle, night)) {
    return (
      <Card>
        <CardCaption icon="checkmark-circle-outline" label="Diese Nacht ist abgeschlossen" />
        <AppText variant="heading" centered>
          „{getChapter(night).archetype.sentence}“
        </AppText>
        <Button label="Noch einmal lesen" variant="secondary" onPress={handleOpen} />
      </Card>
    );
  }
  return (
    <Card>
      <CardCaption icon="moon-outline" label="Die Nacht ist offen" />
      <ThemeSummary night={night} />
      <Button
        label={hasNightAction(cycle, night) ? 'Nacht fortsetzen' : 'Nacht beginnen'}
        onPress={handleOpen}
      />
    </Card>
  );
}
