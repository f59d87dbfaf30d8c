import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { formatNight } from '../../domain/format';
import type { WishRelease } from '../../hooks/useWishRelease';
import { AppText, Button, Icon } from '../common';
import { BURN_DURATION_MS, BurningSlip } from './BurningSlip';
import { CeremonyScreen, useSlipWidth } from './CeremonyScreen';
import { FireSafetySheet } from './FireSafetySheet';
import { TEAR_DURATION_MS, TearableSlip } from './TearableSlip';

const DURATIONS_MS = { tear: TEAR_DURATION_MS, burn: BURN_DURATION_MS };

/** The sealed slip, from the choice between tearing and burning to the end of its animation. */
export function ReleaseStage({
  night,
  phase,
  release,
  finish,
}: WishRelease & { night: number }): ReactElement {
  const slipWidth = useSlipWidth();
  const isMotionReduced = useReducedMotion();
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const isIdle = phase === 'idle';
  const handleTear = useCallback(() => release('tear'), [release]);

  useEffect(() => {
    if (phase !== 'tear' && phase !== 'burn') return undefined;
    const timer = setTimeout(finish, isMotionReduced ? 0 : DURATIONS_MS[phase]);
    return () => clearTimeout(timer);
  }, [phase, finish, isMotionReduced]);

  const handleBurn = (): void => {
    setIsNoticeOpen(false);
    release('burn');
  };

  // The controls keep their room during the animation, so that the slip does not jump.
  const controlProps = {
    'aria-hidden': !isIdle,
    style: [styles.controls, !isIdle && styles.hidden],
  };

  return (
    <ThemeProvider scheme="dark">
      <CeremonyScreen
        overline={formatNight(night)}
        title="Lass einen Wunsch los"
        text="Du liest ihn nicht. Er bleibt versiegelt."
        actions={
          <View {...controlProps}>
            <Button label="Zerreißen" variant="secondary" onPress={handleTear} />
            <Button
              label="Lieber verbrennen"
              icon="flame-outline"
              variant="plain"
              onPress={() => setIsNoticeOpen(true)}
            />
          </View>
        }
      >
        {phase === 'burn' ? (
          <BurningSlip width={slipWidth} />
        ) : (
          <TearableSlip width={slipWidth} isReleased={phase === 'tear'} onTear={handleTear} />
        )}
        <View aria-hidden style={[styles.hint, !isIdle && styles.hidden]}>
          <Icon name="chevron-down" />
          <AppText variant="label" centered>
            Zum Zerreißen nach unten streichen
          </AppText>
        </View>
      </CeremonyScreen>
      {isNoticeOpen && (
        <FireSafetySheet onConfirm={handleBurn} onDismiss={() => setIsNoticeOpen(false)} />
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 2 },
  hint: { alignItems: 'center' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
