import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shouldOfferBackup } from '../../domain/backupOffer';
import { useCurrentCycleWhileFocused } from '../../hooks/useCycles';
import { useNow } from '../../hooks/useNow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { AppText, Button, Card, CardCaption } from '../common';

/** Suggests one backup after the twelfth night. */
export function BackupOfferCard(): ReactElement | null {
  const navigation = useNavigation();
  const cycle = useCurrentCycleWhileFocused();
  const now = useNow();
  const lastBackupAt = useSetting('lastBackupAt');
  const backupOfferDismissedYear = useSetting('backupOfferDismissedYear');
  const updateSettings = useUpdateSettings();
  if (!shouldOfferBackup(cycle, { lastBackupAt, backupOfferDismissedYear }, now)) return null;

  return (
    <Card>
      <CardCaption icon="archive-outline" label="Bewahre deine Nächte" />
      <AppText centered>
        Was du geschrieben hast, liegt auf diesem Telefon. Mit einer Sicherung bleibt es dir, auch
        wenn du das Telefon wechselst.
      </AppText>
      <View style={styles.buttons}>
        <Button label="Sicherung erstellen" onPress={() => navigation.navigate('Backup')} />
        <Button
          label="Diesmal nicht"
          variant="plain"
          onPress={() => updateSettings({ backupOfferDismissedYear: cycle.year })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginBottom: -spacing.sm },
});
