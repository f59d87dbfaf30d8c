import { Fragment, type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { MAX_WISH_LENGTH, WISH_COUNT } from '../../constants/limits';
import { WISH_PRACTICE_NOTE } from '../../content/preparation';
import { useStores } from '../../contexts/AppContext';
import { formatDay } from '../../domain/format';
import { getNightDate } from '../../domain/season';
import { type DraftError, getDraftError } from '../../domain/wishes';
import { useCycleActions } from '../../hooks/useCycles';
import { useScrollTargets } from '../../hooks/useScrollTargets';
import { selectCurrentCycle } from '../../stores/cycleStore';
import { spacing } from '../../theme';
import type { Cycle } from '../../types/cycle';
import type { Note } from '../../types/record';
import {
  AppText,
  AutosaveField,
  Button,
  Card,
  CardCaption,
  ConfirmDialog,
  IconButton,
  Notice,
  OriginTag,
  Screen,
} from '../common';
import { WishPromptsSheet } from './WishPromptsSheet';

interface WishesEditorProps {
  cycle: Cycle;
  drafts: readonly Note[];
}

const ERROR_TEXTS: Record<DraftError, string> = {
  empty: 'Hier fehlt noch ein Wunsch. Zum Versiegeln brauchst du alle dreizehn.',
  tooLong: `Ein Wunsch hat höchstens ${MAX_WISH_LENGTH} Zeichen.`,
};

/** The prompts are offered above the field with this index, where people tend to get stuck. */
const PROMPT_INDEX = 5;

export function WishesEditor({ cycle, drafts }: WishesEditorProps): ReactElement {
  const stores = useStores();
  const actions = useCycleActions(cycle.year);
  const { scrollRef, recordTarget, scrollToTarget } = useScrollTargets<number>(spacing.lg);
  const inputs = useRef<(TextInput | null)[]>([]);
  const [invalidIndex, setInvalidIndex] = useState(-1);
  const [overlay, setOverlay] = useState<'prompts' | 'confirmation' | null>(null);

  const openOverlay = (name: typeof overlay): void => {
    Keyboard.dismiss();
    setOverlay(name);
  };

  const handleSeal = (): void => {
    stores.pendingEdits.flushAll();
    const wishes = selectCurrentCycle(stores.cycles.getState())?.wishes;
    if (wishes?.status !== 'draft') return;
    const index = wishes.drafts.findIndex(({ text }) => getDraftError(text) !== null);
    setInvalidIndex(index);
    if (index === -1) {
      openOverlay('confirmation');
      return;
    }
    scrollToTarget(index);
    inputs.current[index]?.focus();
  };

  const focusNextField = (index: number): void => {
    if (index + 1 < WISH_COUNT) inputs.current[index + 1]?.focus();
    else Keyboard.dismiss();
  };

  return (
    <Screen
      title="Dreizehn Wünsche"
      right={
        <IconButton icon="bulb-outline" label="Anregungen" onPress={() => openOverlay('prompts')} />
      }
      scrollRef={scrollRef}
      footer={<Button label="Wünsche versiegeln" onPress={handleSeal} />}
    >
      <Card>
        <CardCaption
          icon="mail-outline"
          label="So geht es"
          accessory={<OriginTag origin="modern" />}
        />
        <AppText variant="label">{WISH_PRACTICE_NOTE}</AppText>
      </Card>
      {drafts.map(({ text }, index) => {
        const error = index === invalidIndex ? getDraftError(text) : null;
        return (
          <Fragment key={index}>
            {index === PROMPT_INDEX && (
              <Notice
                icon="bulb-outline"
                text="Fällt dir gerade nichts mehr ein? Auch kleine Wünsche zählen."
                action={{ label: 'Anregungen ansehen', onPress: () => openOverlay('prompts') }}
              />
            )}
            <View style={styles.field} onLayout={(event) => recordTarget(index, event)}>
              <AutosaveField
                ref={(input) => void (inputs.current[index] = input)}
                label={`Wunsch ${index + 1}`}
                placeholder={index === 0 ? 'Ich wünsche mir …' : undefined}
                savedText={text}
                onSave={(savedText) => void actions.setWishDraft(index, savedText)}
                maxCharacters={MAX_WISH_LENGTH}
                error={error ? ERROR_TEXTS[error] : undefined}
                returnKeyType={index + 1 < WISH_COUNT ? 'next' : 'done'}
                submitBehavior="submit"
                onSubmitEditing={() => focusNextField(index)}
              />
            </View>
          </Fragment>
        );
      })}
      {overlay === 'prompts' && <WishPromptsSheet onDismiss={() => setOverlay(null)} />}
      {overlay === 'confirmation' && (
        <ConfirmDialog
          title="Alle dreizehn versiegeln?"
          message={`Danach kannst du sie nicht mehr lesen oder ändern. Ab dem ${formatDay(getNightDate(cycle, 1))} lässt du jeden Abend einen los. Den dreizehnten öffnest du am 7. Januar ${cycle.year}.`}
          confirmLabel="Versiegeln"
          onConfirm={actions.sealWishes}
          onCancel={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: 2 },
});
