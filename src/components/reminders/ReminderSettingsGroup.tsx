import type { ReactElement } from 'react';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { ListGroup, SwitchRow } from '../common';
import { PermissionNotice } from './PermissionNotice';

export function ReminderSettingsGroup(): ReactElement {
  const { remind9, remind18, isBlocked, changeReminders } = useReminderSettings();
  return (
    <>
      <ListGroup title="Erinnerungen" footnote="Nur während deiner zwölf Nächte.">
        <SwitchRow
          icon="moon-outline"
          label="Abends um 18:00"
          detail="Wenn sich die Nacht öffnet"
          value={remind18}
          onChange={(isEnabled) => void changeReminders({ remind18: isEnabled })}
        />
        <SwitchRow
          icon="sunny-outline"
          label="Morgens um 9:00"
          detail="Für deinen Traum"
          value={remind9}
          onChange={(isEnabled) => void changeReminders({ remind9: isEnabled })}
        />
      </ListGroup>
      {isBlocked && <PermissionNotice />}
    </>
  );
}
