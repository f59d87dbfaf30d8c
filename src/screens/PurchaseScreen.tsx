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
      title=""
      left="close"
      image={SCENES.purchase}
      hero={
        <View style={styles.hero}>
          <HeroTitle
            title={isUnlocked ? 'Alles freigeschaltet' : title}
            subtitle={isUnlocked ? 'Danke für deinen Kauf' : 'Einmal kaufen, kein Abo'}
          />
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
      <View style={styles.benefits}>
        <BenefitList firstId={benefitId} />
      </View>
      {!isUnlocked && seasonNote !== null && <Notice icon="time-outline" text={seasonNote} />}
      <FeaturePreview feature={feature} />
      {!isUnlocked && <FreeFeaturesCard />}
      <AppText variant="caption" color="textSecondary" centered>
        Dein Kauf gilt für jedes Jahr. Kein Konto, keine Werbung. Deine eigenen Worte kannst du
        immer lesen und als Text exportieren.
      </AppText>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  // Both margins raise the benefits above the footer of a small phone.
  hero: { marginTop: -spacing.md },
  benefits: { marginTop: -spacing.xl },
});
