import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, HeroScreen, HeroTitle, Notice } from '../components/common';
import { BenefitList } from '../components/purchase/BenefitList';
import { FeaturePreview } from '../components/purchase/FeaturePreview';
import { FreeFeaturesCard } from '../components/purchase/FreeFeaturesCard';
import { PurchaseFooter } from '../components/purchase/PurchaseFooter';
import { SCENES } from '../content/images';
import { FEATURE_OFFERS } from '../content/purchase';
import { getSeasonNote } from '../domain/purchase';
import { useCurrentCycle } from '../hooks/useCycles';
import { useNow } from '../hooks/useNow';
import { useRouteParams } from '../hooks/useRouteParams';
import { useSetting } from '../hooks/useSettings';
import { useUnlockListener } from '../hooks/useUnlockListener';
import { spacing } from '../theme';

export function PurchaseScreen(): ReactElement {
  const navigation = useNavigation();
  const feature = useRouteParams<'Purchase'>()?.feature ?? 'nights';
  const isUnlocked = useSetting('unlocked');
  const seasonNote = getSeasonNote(useCurrentCycle(), useNow());
  const { title, benefitId } = FEATURE_OFFERS[feature];

  useUnlockListener(() => {
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <HeroScreen
      title={isUnlocked ? 'Danke für deinen Kauf' : 'Einmal kaufen, kein Abo'}
      left="close"
      image={SCENES.purchase}
      hero={
        <View style={styles.hero}>
          <HeroTitle title={isUnlocked ? 'Alles freigeschaltet' : title} />
        </View>
      }
      footer={
        isUnlocked ? (
          <Button label="Fertig" onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseFooter />
        )
      }
    >
      <FeaturePreview feature={feature} />
      {!isUnlocked && seasonNote !== null && <Notice icon="time-outline" text={seasonNote} />}
      <BenefitList firstId={benefitId} />
      {!isUnlocked && <FreeFeaturesCard />}
      <AppText variant="caption" color="textSecondary" centered>
        Kein Abo, kein Konto, keine Werbung. Deine eigenen Worte kannst du immer lesen und als Text
        exportieren.
      </AppText>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps the title clear of the scene's treetops.
  hero: { marginTop: -spacing.md, marginBottom: spacing.xl },
});
