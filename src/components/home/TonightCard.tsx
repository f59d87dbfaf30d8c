import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { formatNight } from '../../domain/format';
import { getNightEntry } from '../../domain/nightEntries';
import { getNightOpeningTime } from '../../domain/season';
import { AppText, Button, Card, CardCaption } from '../common';
import type { NightSectionProps } from '../night/nightProps';
import { ThemeSummary } from '../night/ThemeSummary';
import { Countdown } from './Countdown';

/** The featured night before its opening, while it is open, and once it is closed. */
export function TonightCard({ cycle, night, access }: NightSectionProps): ReactElement {
  const navigation = useNavigation();
  const handleOpen = (): void => navigation.navigate('Night', { night });

  if (!access.isOpen) {
    return (
      <Card>
        <CardCaption icon="hourglass-outline" label="Die Nacht öffnet sich um 18:00" />
        <Countdown target={getNightOpeningTime(cycle, night)} />
        <Button
          label={`${formatNight(night)} ${access.canReadStory ? 'lesen' : 'ansehen'}`}
          onPress={handleOpen}
        />
      </Card>
    );
  }
  if (getNightEntry(cycle, night).closedAt !== null) {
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
        label={night in cycle.nights ? 'Nacht fortsetzen' : 'Nacht beginnen'}
        onPress={handleOpen}
      />
    </Card>
  );
}
