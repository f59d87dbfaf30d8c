import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CARD_BACK } from '../../content/images';
import type { QuestionCard } from '../../types/content';
import { Touchable } from '../common';
import { CardFace } from './CardFace';
import { CardSurface } from './CardSurface';

interface TurningCardProps {
  /** Null while the card lies face down. */
  card: QuestionCard | null;
  onTurn: () => void;
}

const TURN_TIMING = { duration: 900, easing: Easing.inOut(Easing.cubic) };
const PERSPECTIVE = 1400;

export function TurningCard({ card, onTurn }: TurningCardProps): ReactElement {
  const isTurned = card !== null;
  const targetAngle = isTurned ? 180 : 0;
  const angle = useSharedValue(targetAngle);

  useEffect(() => {
    // With reduce motion on, withTiming jumps to its target.
    angle.set(withTiming(targetAngle, TURN_TIMING));
  }, [angle, targetAngle]);

  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const faceStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  return (
    // A view of its own keeps the rotating sides from cutting through the background on iOS.
    <View collapsable={false} style={styles.container}>
      <Animated.View aria-hidden={isTurned} style={[isTurned && styles.turnedBack, backStyle]}>
        <Touchable label="Tageskarte umdrehen" onPress={onTurn}>
          <CardSurface image={CARD_BACK} />
        </Touchable>
      </Animated.View>
      {card && (
        <Animated.View style={faceStyle}>
          <CardFace card={card} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  turnedBack: { position: 'absolute', pointerEvents: 'none' },
});
