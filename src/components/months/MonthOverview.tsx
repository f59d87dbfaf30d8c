import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { findCycleMonth, listCycleMonths } from '../../domain/cycleMonths';
import { formatMonthKey, formatNight, formatSeason, getMonthName } from '../../domain/format';
import { useCurrentMonthKey } from '../../hooks/useCurrentMonthKey';
import { useSetting } from '../../hooks/useSettings';
import type { Cycle } from '../../types/cycle';
import { Icon, ListGroup, ListRow, PurchaseHint, Screen } from '../common';
import { CurrentMonthCard } from '../review/CurrentMonthCard';
import { ThumbnailRow } from '../review/ThumbnailRow';

export function MonthOverview({ cycle }: { cycle: Cycle }): ReactElement {
  const navigation = useNavigation();
  const unlocked = useSetting('unlocked');
  const currentMonthKey = useCurrentMonthKey();
  const { year } = cycle;
  // From October on, the current month can belong to the previous cycle.
  const showsCurrentMonthCard =
    cycle.archivedAt === null && !findCycleMonth(cycle, currentMonthKey);
  return (
    <Screen title="Monatsseiten">
      {showsCurrentMonthCard && <CurrentMonthCard />}
      {!unlocked && (
        <PurchaseHint
          feature="months"
          text="Jede Nacht steht für einen Monat. Auf seiner Seite kehren deine Worte zurück."
        />
      )}
      <ListGroup title={`Rauhnächte ${formatSeason(year)}`}>
        {listCycleMonths(cycle).map(({ night, month, monthKey }) => (
          <ThumbnailRow
            key={monthKey}
            night={night}
            caption={formatMonthKey(monthKey) + (monthKey === currentMonthKey ? ' · Jetzt' : '')}
            title={getMonthName(month).oldName}
            detail={`${formatNight(night)} · ${getChapter(night).theme}`}
            isHighlighted={monthKey === currentMonthKey}
            accessory={
              <Icon
                name={unlocked ? 'chevron-forward' : 'lock-closed-outline'}
                size={18}
                color={unlocked ? 'textSecondary' : 'accent'}
              />
            }
            onPress={() => navigation.navigate('Month', { month, year })}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trail-sign-outline"
          label="Jahresrückblick"
          detail="Alle Monate nacheinander"
          locked={!unlocked}
          onPress={() => navigation.navigate('YearReview', { year })}
        />
      </ListGroup>
    </Screen>
  );
}
