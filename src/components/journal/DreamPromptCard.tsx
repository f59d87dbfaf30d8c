import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getCurrentNight } from '../../domain/season';
import { useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { AppText, Button, Card, CardCaption } from '../common';
import { ENTRY_TYPE_ICONS } from './entryTypeIcons';

const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 12;

/** Shown on the twelve mornings. It reads no entries, so Home starts without the journal. */
export function DreamPromptCard(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const isDuringNights = getCurrentNight(useCurrentCycleWhileFocused(), now) !== null;
  const isMorning = now.getHours() >= MORNING_START_HOUR && now.getHours() < MORNING_END_HOUR;
  if (!isDuringNights || !isMorning) return null;

  return (
    <Card>
      <CardCaption icon={ENTRY_TYPE_ICONS.dream} label="Guten Morgen" />
      <AppText variant="heading" centered>
        Hast du etwas geträumt?
      </AppText>
      <Button
        label="Traum notieren"
        onPress={() => navigation.navigate('NewEntry', { type: 'dream' })}
      />
    </Card>
  );
}
