import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnreadableDataNotice } from '../components/backup/UnreadableDataNotice';
import { AppText, Button, Card, HeroScreen, HeroTitle, IconButton } from '../components/common';
import { NightOneMonthChoice } from '../components/cycle/NightOneMonthChoice';
import { StartDayChoice } from '../components/cycle/StartDayChoice';
import { StanceCard } from '../components/onboarding/StanceCard';
import { StepDots } from '../components/onboarding/StepDots';
import { SCENES } from '../content/images';
import { useStores } from '../contexts/AppContext';
import { getItem } from '../domain/arrays';
import { formatSeason } from '../domain/format';
import { getDefaultStartDay, getSeasonYear } from '../domain/season';
import { useBackButton } from '../hooks/useBackButton';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { useNow } from '../hooks/useNow';
import type { CycleStoreState } from '../stores/cycleStore';
import { spacing } from '../theme';
import type { Cycle } from '../types/cycle';

const STEP_TITLES = ['Zwölfnacht', 'Dein erster Abend', 'Dein erster Monat'];

/** Someone who has deleted the current cycle knows the stance already. */
function getInitialStep({ cycles, hasRemovedCycle }: CycleStoreState): number {
  return hasRemovedCycle || cycles.length > 0 ? 2 : 1;
}

export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const { cycles } = useStores();
  const now = useNow();
  const isCompact = useIsCompactHeight();
  const [initialStep] = useState(() => getInitialStep(cycles.getState()));
  const [step, setStep] = useState(initialStep);
  const [chosenStartDay, setChosenStartDay] = useState<Cycle['startDay'] | null>(null);
  const [nightOneMonth, setNightOneMonth] = useState<Cycle['nightOneMonth']>('jan');
  const startDay = chosenStartDay ?? getDefaultStartDay(now);
  const year = getSeasonYear(now);
  const title = getItem(STEP_TITLES, step - 1);
  const overline =
    step === 1 ? 'Zwölf Nächte, dreizehn Wünsche' : `Rauhnächte ${formatSeason(year)}`;
  const isLastStep = step === STEP_TITLES.length;

  const handleBack = (): void => setStep(step - 1);
  useBackButton(step > 1, handleBack);

  const handleContinue = (): void => {
    if (isLastStep) cycles.getState().startCycle({ startDay, nightOneMonth });
    else setStep(step + 1);
  };

  return (
    <HeroScreen
      key={step}
      title={isCompact ? title : ''}
      left={
        step > 1 ? <IconButton icon="chevron-back" label="Zurück" onPress={handleBack} /> : null
      }
      right={<StepDots step={step} stepCount={STEP_TITLES.length} />}
      image={SCENES.onboarding}
      hero={
        !isCompact && (
          <View style={styles.title}>
            <HeroTitle overline={overline} title={title} />
          </View>
        )
      }
      footer={<Button label={isLastStep ? 'Beginnen' : 'Weiter'} onPress={handleContinue} />}
    >
      {step <= initialStep && <UnreadableDataNotice />}
      {step === 1 && <StanceCard />}
      {step === 2 && (
        <Card>
          <AppText>An welchem Abend beginnen deine zwölf Nächte?</AppText>
          <StartDayChoice year={year} value={startDay} onChange={setChosenStartDay} />
        </Card>
      )}
      {step === 3 && (
        <Card>
          <AppText>
            Jede Nacht steht für einen Monat des neuen Jahres. Für welchen steht die erste?
          </AppText>
          <NightOneMonthChoice value={nightOneMonth} onChange={setNightOneMonth} />
          <AppText variant="caption" color="textSecondary">
            Du kannst das jederzeit in den Einstellungen ändern.
          </AppText>
        </Card>
      )}
      {step <= initialStep && (
        <Button
          label="Sicherung einspielen"
          variant="plain"
          onPress={() => navigation.navigate('Restore')}
          style={styles.restoreButton}
        />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps the title clear of the scene's star and peaks.
  title: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  restoreButton: { marginVertical: -spacing.sm },
});
