import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ILLUSTRATIONS } from '../../content/images';
import { type CardFilter, createCardSections } from '../../domain/cardDeck';
import { useCardNotes } from '../../hooks/useCardNotes';
import { sizes, spacing } from '../../theme';
import { ChipGroup, type ChoiceOption, EmptyState, LoadingState } from '../common';
import { ThemeSection } from './ThemeSection';

const FILTER_OPTIONS: ChoiceOption<CardFilter>[] = [
  { value: 'all', label: 'Alle' },
  { value: 'answered', label: 'Beantwortet' },
  { value: 'unanswered', label: 'Unbeantwortet' },
];

const EMPTY_TEXTS = {
  answered: {
    title: 'Noch keine Karte beantwortet',
    text: 'Such dir eine Frage aus und schreib auf, was dir einfällt.',
  },
  unanswered: {
    title: 'Du hast alle 64 beantwortet',
    text: 'Jede Karte hat Platz für neue Gedanken. Was würdest du heute schreiben?',
  },
};

export function CardBrowser(): ReactElement {
  const [filter, setFilter] = useState<CardFilter>('all');
  const { notes, isComplete } = useCardNotes();
  const answeredIds = useMemo(() => new Set(notes.map(({ cardId }) => cardId)), [notes]);

  if (!isComplete) return <LoadingState />;
  return (
    <FlatList
      data={createCardSections(answeredIds, filter)}
      keyExtractor={({ themeId }) => themeId}
      renderItem={({ item }) => <ThemeSection section={item} answeredIds={answeredIds} />}
      initialNumToRender={2}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ChipGroup
          label="Filter"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
          scrollable
        />
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        filter === 'all' ? null : (
          <EmptyState
            illustration={ILLUSTRATIONS.cards}
            {...EMPTY_TEXTS[filter]}
            action={{ label: 'Alle Karten ansehen', onPress: () => setFilter('all') }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xl,
  },
  header: { marginHorizontal: -sizes.screenMargin, marginBottom: -spacing.sm },
});
