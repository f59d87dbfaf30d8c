import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS } from '../../content/images';
import type { WordContent } from '../../domain/board';
import { spacing } from '../../theme';
import { AppText, EmptyState, ScrollContent, Touchable } from '../common';
import { WordLabel } from './WordLabel';

const SUGGESTIONS: { word: WordContent; rotate: string }[] = [
  { word: { kind: 'word', text: 'Ruhe', style: 'paper' }, rotate: '-4deg' },
  { word: { kind: 'word', text: 'Mut', style: 'gold' }, rotate: '3deg' },
  { word: { kind: 'word', text: 'Nähe', style: 'sage' }, rotate: '-2deg' },
];

const SUGGESTION_UNIT = 0.9;

export function EmptyBoard({ onAdd }: { onAdd: (word: WordContent) => void }): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.invitation}>
        <EmptyState
          illustration={ILLUSTRATIONS.board}
          title="Was soll in dein Jahr?"
          text="Hefte Wörter und Fotos an und ordne sie so, wie es dir gefällt."
        />
      </View>
      <AppText variant="caption" color="textSecondary" centered>
        Tippe auf ein Wort, um zu beginnen.
      </AppText>
      <View style={styles.suggestions}>
        {SUGGESTIONS.map(({ word, rotate }) => (
          <Touchable
            key={word.text}
            label={`Mit „${word.text}“ beginnen`}
            onPress={() => onAdd(word)}
            style={[styles.suggestion, { transform: [{ rotate }] }]}
          >
            <WordLabel text={word.text} wordStyle={word.style} unit={SUGGESTION_UNIT} />
          </Touchable>
        ))}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0, paddingBottom: spacing.md },
  invitation: { marginVertical: -spacing.md },
  suggestions: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  suggestion: { justifyContent: 'center' },
});
