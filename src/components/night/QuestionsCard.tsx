import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { getChapter } from '../../content/chapters';
import { getAnswer } from '../../domain/nightEntries';
import { isBlank } from '../../domain/text';
import { useCycleActions } from '../../hooks/useCycles';
import { useOpeningLabel } from '../../hooks/useOpeningLabel';
import { spacing } from '../../theme';
import { AppText, AutosaveField, Card, CardCaption, OriginTag } from '../common';
import { EarlierAnswers } from '../review/EarlierAnswers';
import type { NightSectionProps } from './nightProps';

/** The user's own answers stay readable when the night is archived or not unlocked. */
export function QuestionsCard({ cycle, night, access }: NightSectionProps): ReactElement | null {
  const actions = useCycleActions(cycle.year);
  const openingLabel = useOpeningLabel(cycle, night);
  const isReadOnly = access.needsPurchase || cycle.archivedAt !== null;
  const questions = getChapter(night)
    .questions.map((question) => ({ ...question, answer: getAnswer(cycle, night, question.id) }))
    .filter(({ answer }) => !access.needsPurchase || !isBlank(answer));
  if (questions.length === 0) return null;

  return (
    <Card>
      <CardCaption icon="create-outline" label="Fragen" accessory={<OriginTag origin="modern" />} />
      {questions.map(({ id, text, answer }) => (
        <View key={id} style={styles.question}>
          {isReadOnly ? (
            <>
              <AppText color="textSecondary">{text}</AppText>
              <AppText variant="story">{isBlank(answer) ? 'Hier steht nichts.' : answer}</AppText>
            </>
          ) : (
            <AutosaveField
              label={text}
              placeholder={openingLabel ?? 'Deine Antwort'}
              editable={access.canWrite}
              savedText={answer}
              onSave={(savedText) => void actions.setAnswer(night, id, savedText)}
              maxCharacters={MAX_TEXT_LENGTH}
              minLines={2}
            />
          )}
          <EarlierAnswers year={cycle.year} night={night} questionId={id} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs, marginBottom: spacing.xs },
});
