import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonthKey } from '../../domain/format';
import type { FeedItem } from '../../domain/journalFeed';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common';
import { ADD_BUTTON_CLEARANCE } from './AddEntryButton';
import { EntryRow } from './EntryRow';

type EntryListProps = Pick<
  FlashListProps<FeedItem>,
  'data' | 'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
>;

const getItemKey = (item: FeedItem): string => (typeof item === 'string' ? item : item.id);
const getItemType = (item: FeedItem): string => (typeof item === 'string' ? 'month' : 'entry');

function renderItem({ item }: ListRenderItemInfo<FeedItem>): ReactElement {
  if (typeof item === 'string') {
    return (
      <AppText variant="heading" role="heading" style={styles.month}>
        {formatMonthKey(item)}
      </AppText>
    );
  }
  return (
    <View style={styles.entry}>
      <EntryRow entry={item} />
    </View>
  );
}

/** A virtualized list of entries and month headings that ends clear of the add button. */
export function EntryList(listProps: EntryListProps): ReactElement {
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      testID="entry-list"
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReachedThreshold={1}
      // The default would keep a new first entry hidden above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: ADD_BUTTON_CLEARANCE },
  month: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  entry: { paddingBottom: spacing.md },
});
