import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countCharacters, formatCount } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface CharacterCounterProps {
  text: string;
  maxCharacters: number;
}

/** The counter appears once the text has reached this share of its limit. */
const VISIBILITY_THRESHOLD = 0.9;

export function CharacterCounter({
  text,
  maxCharacters,
}: CharacterCounterProps): ReactElement | null {
  const threshold = maxCharacters * VISIBILITY_THRESHOLD;
  // A text has no more graphemes than UTF-16 units, so a short one needs no segmenting.
  const characterCount = text.length < threshold ? text.length : countCharacters(text);
  const excessCount = characterCount - maxCharacters;
  // A constant sentence, so that it is not repeated on every keystroke.
  useAnnouncement(excessCount > 0 ? 'Der Text ist zu lang. Bitte kürze ihn.' : null);

  if (characterCount < threshold) return null;
  if (excessCount > 0) {
    return (
      <AppText variant="caption" color="error" role="alert" style={styles.counter}>
        {formatCount(excessCount, 'Zeichen', 'Zeichen')} zu viel. Bitte kürze den Text.
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textSecondary" style={styles.counter}>
      {characterCount.toLocaleString('de-DE')} von{' '}
      {formatCount(maxCharacters, 'Zeichen', 'Zeichen')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right' },
});
