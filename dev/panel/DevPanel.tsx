import { type ReactElement, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ChipGroup,
  type ChoiceOption,
  Icon,
  Touchable,
} from '../../src/components/common';
import { lightColors, spacing } from '../../src/theme';
import { BILLING_OUTCOMES, PRICE_OUTCOMES } from '../billing.fake';
import { type DevOptions, PERMISSION_RESULTS } from '../devOptions';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { getClockPresets } from './clockPresets';

interface DevPanelProps {
  options: DevOptions;
  now: Date;
  onChange: (changes: DevOptions) => void;
}

function toChoices(values: readonly string[]): ChoiceOption<string>[] {
  return values.map((value) => ({ value, label: value }));
}

const SWITCH_CHOICES = [
  { value: '0', label: 'off' },
  { value: '1', label: 'on' },
];

interface Section {
  name: keyof DevOptions;
  title: string;
  choices: ChoiceOption<string>[];
}

const OPTION_SECTIONS: Section[] = [
  { name: 'scenario', title: 'Scenario (replaces all data)', choices: toChoices(SCENARIO_NAMES) },
  { name: 'unlocked', title: 'Unlocked', choices: SWITCH_CHOICES },
  { name: 'billingOutcome', title: 'Billing outcome', choices: toChoices(BILLING_OUTCOMES) },
  { name: 'priceOutcome', title: 'Price outcome', choices: toChoices(PRICE_OUTCOMES) },
  { name: 'photoPermission', title: 'Photo permission', choices: toChoices(PERMISSION_RESULTS) },
  {
    name: 'notificationPermission',
    title: 'Notification permission',
    choices: toChoices(PERMISSION_RESULTS),
  },
  { name: 'authenticationFailure', title: 'Authentication failure', choices: SWITCH_CHOICES },
  { name: 'storageFailure', title: 'Storage failure', choices: SWITCH_CHOICES },
];

/** A handle at the left edge that opens the dev options. Each change restarts the app. */
export function DevPanel({ options, now, onChange }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // Fixed at the start, so that every preset stays within one season.
  const [sections] = useState<Section[]>(() => [
    { name: 'now', title: 'Clock', choices: getClockPresets(now) },
    ...OPTION_SECTIONS,
  ]);
  const handleClose = (): void => setIsOpen(false);
  if (!isOpen) {
    return (
      <Touchable label="Open the dev panel" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.handle}>
          <Icon name="construct-outline" size={16} color="onPrimary" />
        </View>
      </Touchable>
    );
  }
  return (
    <Modal onRequestClose={handleClose}>
      <ScrollView contentContainerStyle={styles.panel}>
        <AppText variant="heading">{now.toLocaleString('de-DE')}</AppText>
        <Button label="Back to the app" onPress={handleClose} />
        {sections.map(({ name, title, choices }) => (
          <View key={name}>
            <AppText variant="labelStrong">{title}</AppText>
            <ChipGroup
              label={title}
              options={choices}
              value={options[name] ?? ''}
              onChange={(value) => onChange({ [name]: value })}
            />
          </View>
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: 0, top: '30%', justifyContent: 'center' },
  handle: {
    alignSelf: 'flex-start',
    paddingVertical: spacing.sm,
    paddingHorizontal: 3,
    borderTopRightRadius: spacing.sm,
    borderBottomRightRadius: spacing.sm,
    backgroundColor: lightColors.primary,
  },
  panel: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl + spacing.lg,
    backgroundColor: lightColors.background,
  },
});
