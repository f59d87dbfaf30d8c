import { setHours } from 'date-fns/setHours';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOON_PHASE_LABELS } from '../../content/labels';
import { parseDate } from '../../domain/calendar';
import { getMoonPhase } from '../../domain/moon';
import { OPENING_HOUR } from '../../domain/season';
import { spacing } from '../../theme';
import { AppText, Card, Moon } from '../common';

interface MoonCardProps {
  /** The phase is that of this date's evening. */
  date: string;
  caption?: string;
}

export function MoonCard({ date, caption = 'Der Mond heute Abend' }: MoonCardProps): ReactElement {
  const phase = getMoonPhase(setHours(parseDate(date), OPENING_HOUR));
  return (
    <Card accessible style={styles.card}>
      <View style={styles.moon}>
        <Moon phase={phase} size={30} />
      </View>
      <View style={styles.texts}>
        <AppText>{MOON_PHASE_LABELS[phase]}</AppText>
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  moon: { width: 40, alignItems: 'center' },
  texts: { flex: 1 },
});
