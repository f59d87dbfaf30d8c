import type { ReactElement } from 'react';
import { toDateString } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { BackupOfferCard } from '../backup/BackupOfferCard';
import { MainNightCard } from '../cycle/MainNightCard';
import { ReminderOfferCard } from '../reminders/ReminderOfferCard';

/** Cards that appear in any state of Home, each only while it applies. */
export function HomeNotices(): ReactElement {
  return (
    <>
      <MainNightCard date={toDateString(useNow())} detail="Heute ist eine Hauptnacht" />
      <ReminderOfferCard />
      <BackupOfferCard />
    </>
  );
}
