import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { listEarlierAnswers } from '../../domain/answers';
import { formatSeason } from '../../domain/format';
import { useAllCycles } from '../../hooks/useCycles';
import { sizes, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

interface EarlierAnswersProps {
  /** The cycle on screen. Only the cycles before it are shown. */
  year: number;
  night: number;
  questionId: string;
}

function formatYearsAgo(yearCount: number): string {
  return yearCount === 1 ? 'Vor einem Jahr' : `Vor ${yearCount} Jahren`;
}

/** The user's earlier answers to one question, newest first and collapsed. */
export function EarlierAnswers(props: EarlierAnswersProps): ReactElement | null {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const answers = listEarlierAnswers(useAllCycles() ?? [], props);
  const [newestAnswer] = answers;
  if (!newestAnswer) return null;

  const label = formatYearsAgo(props.year - newestAnswer.year);
  return (
    <View>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="archive-outline" size={sizes.iconSmall} color="primary" />
        <AppText variant="label" color="primary">
          {label}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={sizes.iconSmall}
          color="primary"
        />
      </Touchable>
      {isExpanded && (
        <View style={[styles.answers, { borderColor: colors.primary }]}>
          {answers.map(({ year, answer }) => (
            <View key={year}>
              <AppText variant="caption" color="textSecondary">
                {`Rauhnächte ${formatSeason(year)}`}
              </AppText>
              <AppText variant="story" selectable>
                {answer.trim()}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  answers: {
    gap: spacing.md,
    marginLeft: sizes.iconSmall / 2 - 1,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 2,
  },
});
