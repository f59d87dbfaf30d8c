import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnsweredQuestion } from '../../domain/answers';
import { spacing } from '../../theme';
import { ReadingBlock } from './ReadingBlock';

export function AnswerList({
  answers,
}: {
  answers: readonly AnsweredQuestion[];
}): ReactElement | null {
  if (answers.length === 0) return null;
  return (
    <View style={styles.list}>
      {answers.map(({ question, answer }) => (
        <ReadingBlock key={question} caption={question} text={answer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
