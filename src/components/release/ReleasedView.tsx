import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { getChapter } from '../../content/chapters';
import { formatNight } from '../../domain/format';
import { getNextReleasableNight } from '../../domain/wishes';
import { useAccessContext } from '../../hooks/useAccessContext';
import type { RootStackParamList } from '../../navigation/types';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import { AppText, Button } from '../common';
import { describeReleases, formatReleaseLabel } from '../wishes/releaseTexts';
import { WishSlips } from '../wishes/WishSlips';
import { CeremonyScreen } from './CeremonyScreen';

export function ReleasedView({ cycle, night }: { cycle: Cycle; night: number }): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const nextNight = getNextReleasableNight(cycle, useAccessContext());
  return (
    <CeremonyScreen
      overline={formatNight(night)}
      title="Losgelassen"
      text="Den Wunsch dieser Nacht hast du aus der Hand gegeben."
      actions={
        <>
          <Button label="Fertig" onPress={() => navigation.goBack()} />
          {nextNight !== null && (
            <Button
              label={formatReleaseLabel(nextNight)}
              variant="secondary"
              onPress={() => navigation.replace('Release', { night: nextNight })}
            />
          )}
        </>
      }
    >
      <Animated.View entering={FadeIn.duration(900)} style={styles.summary}>
        <AppText variant="quote" centered>
          „{getChapter(night).archetype.sentence}“
        </AppText>
        <WishSlips wishes={cycle.wishes} />
        <AppText variant="label" centered>
          {describeReleases(cycle.wishes)}
        </AppText>
      </Animated.View>
    </CeremonyScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: 'stretch', gap: spacing.xl },
});
