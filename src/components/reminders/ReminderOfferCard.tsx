import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { getComingNight } from '../../domain/season';
import { useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { AppText, Button, Card, CardCaption } from '../common';
import { PermissionNotice } from './PermissionNotice';

/** Offers both reminders once, after sealing. Only accepting shows the system's prompt. */
export function ReminderOfferCard(): ReactElement | null {
  const cycle = useCurrentCycleWhileFocused();
  const now = useNow();
  const isAnswered = useSetting('reminderOfferAnswered');
  const updateSettings = useUpdateSettings();
  const { remind9, remind18, isBlocked, changeReminders } = useReminderSettings();
  // Keeps the offer after a denial, so that it can lead to the system settings.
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
    Toast.show({ type: 'success', text1: 'Die App erinnert dich um 18:00 und um 9:00.' });
  };

  const handleDecline = (): void => {
    setIsAccepted(false);
    updateSettings({ reminderOfferAnswered: true });
  };

  const declineButton = <Button label="Nein, danke" variant="plain" onPress={handleDecline} />;
  if (isBlocked) {
    return (
      <View>
        <PermissionNotice />
        {declineButton}
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <CardCaption icon="notifications-outline" label="Erinnerungen" />
      <AppText centered>
        Soll die App dir in den zwölf Nächten abends Bescheid geben und dich morgens nach deinem
        Traum fragen?
      </AppText>
      <View>
        <Button label="Erinnere mich" onPress={() => void handleAccept()} />
        {declineButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});
