import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ChipGroup,
  type ChoiceOption,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  SearchField,
} from '../components/common';
import { LibraryItem } from '../components/lore/LibraryItem';
import { OriginSheet } from '../components/lore/OriginSheet';
import { TopicPicker } from '../components/lore/TopicPicker';
import { ILLUSTRATIONS } from '../content/images';
import { ORIGIN_LABELS } from '../content/labels';
import { ORIGIN_EXPLANATIONS } from '../content/stance';
import {
  EMPTY_LIBRARY_FILTER,
  type LibraryFilter,
  type LibraryRow,
  ORIGINS,
  selectLibraryRows,
} from '../domain/librarySelection';
import { sizes, spacing } from '../theme';
import type { Origin } from '../types/content';

const ORIGIN_OPTIONS: readonly ChoiceOption<Origin | null>[] = [
  { value: null, label: 'Alle' },
  ...ORIGINS.map((origin) => ({ value: origin, label: ORIGIN_LABELS[origin] })),
];

export function LibraryScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  const [filter, setFilter] = useState(EMPTY_LIBRARY_FILTER);
  const [isOriginSheetOpen, setIsOriginSheetOpen] = useState(false);
  const rows = useMemo(() => selectLibraryRows(filter), [filter]);

  function changeFilter(change: Partial<LibraryFilter>): void {
    setFilter({ ...filter, ...change });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const listHeader = filter.query === '' && (
    <View style={styles.listHeader}>
      <TopicPicker value={filter.topic} onChange={(topic) => changeFilter({ topic })} />
      {filter.origin && (
        <View style={styles.inset}>
          <Notice icon="information-circle-outline" text={ORIGIN_EXPLANATIONS[filter.origin]} />
        </View>
      )}
    </View>
  );

  return (
    <Screen
      title="Bibliothek"
      scrollable={false}
      right={
        <IconButton
          icon="information-circle-outline"
          label="Herkunft erklären"
          onPress={() => setIsOriginSheetOpen(true)}
        />
      }
    >
      <View style={styles.controls}>
        <View style={styles.inset}>
          <SearchField
            value={filter.query}
            placeholder="Brauch, Ort oder Quelle"
            // A search covers all topics, because it hides their picker.
            onChangeText={(query) => changeFilter({ query, topic: null })}
          />
        </View>
        <ChipGroup
          scrollable
          label="Herkunft"
          options={ORIGIN_OPTIONS}
          value={filter.origin}
          onChange={(origin) => changeFilter({ origin })}
        />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => (row.kind === 'topic' ? row.topic : row.entry.id)}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <LibraryItem row={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        ListHeaderComponent={listHeader || null}
        ListEmptyComponent={
          <View style={styles.inset}>
            <EmptyState
              illustration={ILLUSTRATIONS.search}
              title="Nichts gefunden"
              text="Versuch es mit einem anderen Wort oder einer anderen Herkunft."
              action={{ label: 'Alles zeigen', onPress: () => changeFilter(EMPTY_LIBRARY_FILTER) }}
            />
          </View>
        }
      />
      {isOriginSheetOpen && <OriginSheet onDismiss={() => setIsOriginSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingBottom: spacing.xs },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.xs },
  inset: { paddingHorizontal: sizes.screenMargin },
});
