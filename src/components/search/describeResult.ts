import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { getCard } from '../../content/cards';
import { getChapter } from '../../content/chapters';
import { formatEntryCaption } from '../../domain/entryText';
import { formatFullDate, formatMonthKey, formatNight, formatSeason } from '../../domain/format';
import type { SearchDocument } from '../../domain/search/documents';
import type { RootStackParamList } from '../../navigation/types';
import type { IconName } from '../common';
import { ENTRY_TYPE_ICONS } from '../journal/entryTypeIcons';

interface ResultDescription {
  icon: IconName;
  caption: string;
  dateLabel: string;
  /** The question that the text answers. */
  question?: string;
  /** Opens the screen on which the text was written. */
  action: NavigationAction;
}

function createAction<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}

export function describeResult({ source, date }: SearchDocument): ResultDescription {
  switch (source.kind) {
    case 'entry':
      return {
        icon: ENTRY_TYPE_ICONS[source.entry.type],
        caption: formatEntryCaption(source.entry),
        dateLabel: formatFullDate(date),
        action: createAction('Entry', { id: source.entry.id, date }),
      };
    case 'cardNote':
      return {
        icon: 'albums-outline',
        caption: `Karte ${source.cardId}`,
        dateLabel: formatFullDate(date),
        question: getCard(source.cardId).question,
        action: createAction('Card', { cardId: source.cardId }),
      };
    case 'answer':
      return {
        icon: 'moon-outline',
        caption: `Antwort · ${formatNight(source.night)}`,
        dateLabel: formatFullDate(date),
        question: getChapter(source.night).questions.find(({ id }) => id === source.questionId)
          ?.text,
        action: createAction('Night', { night: source.night, year: source.year }),
      };
    case 'monthNote':
      return {
        icon: 'calendar-outline',
        caption: 'Monatsnotiz',
        dateLabel: formatMonthKey(date),
        action: createAction('Month', { month: source.month, year: source.year }),
      };
    case 'transition':
      return {
        icon: 'trail-sign-outline',
        caption: 'Dein Übergang',
        dateLabel: `Rauhnächte ${formatSeason(source.year)}`,
        action: createAction('YearReview', { year: source.year }),
      };
    case 'thirteenthWish':
    case 'thirteenthNote':
      return {
        icon: 'mail-open-outline',
        caption:
          source.kind === 'thirteenthWish' ? 'Dreizehnter Wunsch' : 'Notiz zum dreizehnten Wunsch',
        dateLabel: `Rauhnächte ${formatSeason(source.year)}`,
        action: createAction('ThirteenthWish', { year: source.year }),
      };
  }
}
