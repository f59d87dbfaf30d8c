import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/AppContext';
import { describeCountdown, getCountdownParts } from '../../domain/countdown';
import { useClockTicks } from '../../hooks/useClockTicks';
import { spacing } from '../../theme';
import { AppText } from '../common';

const SECOND_MS = 1000;

/** Ticks by itself while its screen has focus, so that nothing around it renders again. */
export function Countdown({ target }: { target: Date }): ReactElement {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());
  useClockTicks(useIsFocused() ? SECOND_MS : null, (now) => setNowMs(now.getTime()));

  const parts = getCountdownParts(target.getTime() - nowMs);
  return (
    <View accessible role="timer" aria-label={describeCountdown(parts)} style={styles.row}>
      {parts.map(({ count, unit }, index) => (
        <View key={index} style={styles.part}>
          <AppText variant="numeral" style={styles.digits}>
            {String(count).padStart(2, '0')}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  part: { minWidth: 72, alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
