import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DataSettingsGroup } from '../components/backup/DataSettingsGroup';
import { ListGroup, ListRow, Screen } from '../components/common';
import { AppLockRow } from '../components/lock/AppLockRow';
import { ReminderSettingsGroup } from '../components/reminders/ReminderSettingsGroup';
import { HapticsRow } from '../components/settings/HapticsRow';
import { NightOneMonthRow } from '../components/settings/NightOneMonthRow';
import { PurchaseSettingsGroup } from '../components/settings/PurchaseSettingsGroup';
import { StartDayRow } from '../components/settings/StartDayRow';
import { ThemeRow } from '../components/settings/ThemeRow';
import { formatSeason } from '../domain/format';
import { useCurrentCycle } from '../hooks/useCycles';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { year } = useCurrentCycle();
  return (
    <Screen title="Einstellungen">
      <ReminderSettingsGroup />
      <ListGroup title={`Rauhnächte ${formatSeason(year)}`}>
        <StartDayRow />
        <NightOneMonthRow />
      </ListGroup>
      <ListGroup title="Darstellung">
        <ThemeRow />
        <HapticsRow />
      </ListGroup>
      <PurchaseSettingsGroup />
      <DataSettingsGroup />
      <ListGroup
        title="Privatsphäre"
        footnote="Die App-Sperre greift beim Start und nach einer Minute im Hintergrund."
      >
        <ListRow
          icon="shield-checkmark-outline"
          label="Datenschutz"
          detail="Was mit deinen Daten geschieht"
          onPress={() => navigation.navigate('Privacy')}
        />
        <AppLockRow />
      </ListGroup>
    </Screen>
  );
}
