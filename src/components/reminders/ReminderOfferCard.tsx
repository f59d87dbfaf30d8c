import { type ReactElement, useState } from 'react';
import Toast from 'react-native-toast-message';
import { getComingNight } from '../../domain/season';
import { useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { AppText, Button, ButtonRow, Card, CardCaption } from '../common';
import { PermissionNotice } from './PermissionNotice';

/** Offers both reminders once, after sealing. Only accepting shows the system's prompt. */
export function ReminderOfferCard(): ReactElement | null {
  const cycle = useCurrentCycleWhileFocused();
  const now = useNow();
  const isAnswered = useSetting('reminderOfferAnswered');
  const updateSettings = useUpdateSettings();
  const { remind9, remind18, isBlocked, changeReminders } = useReminderSettings();
  // Keeps the card after a denial, so that it can lead to the system settings.
  const [isAccepted, setIsAccepted] = useState(false);

  const isApplicable =
    cycle.wishes.status === 'sealed' &&
    getComingNight(cycle, now) !== null &&
    !remind9 &&
    !remind18;
  if (!isApplicable || (isAnswered && !isAccepted)) return null;

  const handleAccept = async (): Promise<void> => {
    setIsAccepted(true);
    if (!(await changeReminders({ remind9: true, remind18: true }))) return;
    setIsAccepted(false);
    Toast.show({ type: 'success', text1: 'Wir erinnern dich um 18:00 und um 9:00.' });
  };

  const handleDecline = (): void => {
    setIsAccepted(false);
    updateSettings({ reminderOfferAnswered: true });
  };

  return (
    <Card>
      <CardCaption icon="notifications-outline" label="Erinnerungen" />
      <AppText centered>
        Sollen wir dir abends Bescheid geben und morgens nach deinem Traum fragen? Nur in den zwölf
        Nächten.
      </AppText>
      {isBlocked && <PermissionNotice />}
      <ButtonRow>
        <Button label="Nein, danke" variant="secondary" onPress={handleDecline} />
        <Button label="Erinnere mich" onPress={() => void handleAccept()} />
      </ButtonRow>
    </Card>
  );
}
