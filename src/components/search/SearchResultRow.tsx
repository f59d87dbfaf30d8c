import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { SearchDocument } from '../../domain/search/documents';
import type { SearchTerm } from '../../domain/search/matching';
import { createSnippet } from '../../domain/search/snippet';
import { spacing } from '../../theme';
import { AppText, Card, Touchable } from '../common';
import { SourceCaption } from '../journal/SourceCaption';
import { describeResult } from './describeResult';

interface SearchResultRowProps {
  document: SearchDocument;
  terms: readonly SearchTerm[];
}

export const SearchResultRow = memo(function SearchResultRow({
  document,
  terms,
}: SearchResultRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { icon, caption, dateLabel, question, action } = describeResult(document);
  const segments = createSnippet(document.text, terms);
  const snippet = segments.map(({ text }) => text).join('');

  return (
    <Touchable
      label={[caption, dateLabel, question, snippet].filter(Boolean).join(', ')}
      onPress={() => navigation.dispatch(action)}
      style={styles.row}
    >
      <Card style={styles.card}>
        <SourceCaption icon={icon} label={caption} />
        {question !== undefined && (
          <AppText variant="tileTitle" color="textSecondary" numberOfLines={2}>
            {question}
          </AppText>
        )}
        <AppText numberOfLines={3}>
          {segments.map(({ text, isMatch }, index) =>
            isMatch ? (
              <AppText
                key={index}
                testID="search-match"
                variant="bodyStrong"
                color="accent"
                style={{ backgroundColor: colors.accentTint }}
              >
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {dateLabel}
        </AppText>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  card: { gap: 6 },
});
