import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { getComingNight } from '../../domain/season';
import { useCurrentCycle } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { AppText, Button, Card, CardCaption } from '../common';
import { PermissionNotice } from './PermissionNotice';

/** Offers both reminders once, after sealing. Only accepting shows the system's prompt. */
export function ReminderOfferCard(): ReactElement | null {
  const cycle = useCurrentCycle();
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
      <View style={styles.buttons}>
        <Button
          label="Nein, danke"
          variant="secondary"
          onPress={handleDecline}
          style={styles.button}
        />
        <Button label="Erinnere mich" onPress={() => void handleAccept()} style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
