import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ILLUSTRATIONS } from '../../content/images';
import type { SearchDocument } from '../../domain/search/documents';
import { parseQuery, searchDocuments } from '../../domain/search/matching';
import { formatCount } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSearchDocuments } from '../../hooks/useSearchDocuments';
import { sizes, spacing } from '../../theme';
import { AppText, Card, EmptyState, LoadingState, ScrollContent } from '../common';
import { SearchResultRow } from './SearchResultRow';

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<SearchDocument>>(null);
  const { documents, isLoading } = useSearchDocuments();
  const terms = useMemo(() => parseQuery(query), [query]);
  const results = useMemo(() => searchDocuments(documents, terms), [documents, terms]);

  const countText = formatCount(results.length, 'Treffer', 'Treffer');
  useAnnouncement(terms.length > 0 && !isLoading ? countText : null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [terms]);

  if (terms.length === 0) {
    return (
      // Without growing, the hint stays at the top and so above the keyboard.
      <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={styles.hint}>
        <EmptyState
          illustration={ILLUSTRATIONS.search}
          title="Wonach suchst du?"
          text="Die Suche findet deine Einträge, Antworten und Notizen. Versiegelte Wünsche bleiben verborgen."
        />
      </ScrollContent>
    );
  }
  if (results.length === 0) {
    if (isLoading) return <LoadingState />;
    return (
      // It has no illustration, which would push it behind the keyboard of a small phone.
      <ScrollContent keyboardDismissMode="on-drag">
        <Card>
          <AppText variant="heading" role="heading" centered>
            Nichts gefunden
          </AppText>
          <AppText color="textSecondary" centered>
            Versuch es mit weniger Wörtern oder nur mit einem Teil des Wortes.
          </AppText>
        </Card>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <SearchResultRow document={item} terms={terms} />}
      ListHeaderComponent={
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {isLoading ? 'Ältere Jahre werden noch durchsucht …' : countText}
        </AppText>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: insets.bottom + spacing.md,
      }}
    />
  );
});

const styles = StyleSheet.create({
  hint: { flexGrow: 0 },
  count: { marginTop: spacing.xs, marginBottom: spacing.md },
});
