import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, SearchField } from '../components/common';
import { SearchResults } from '../components/search/SearchResults';
import { sizes, spacing } from '../theme';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // The field shows a keystroke before the results follow.
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title="Suche" scrollable={false}>
      <View style={styles.field}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Suchen" autoFocus />
      </View>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
