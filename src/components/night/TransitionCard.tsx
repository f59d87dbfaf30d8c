import type { ReactElement } from 'react';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { canWriteTransition } from '../../domain/access';
import { isBlank } from '../../domain/text';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useCycleActions } from '../../hooks/useCycles';
import type { Cycle } from '../../types/cycle';
import { AppText, AutosaveField, Card, CardCaption, PurchaseHint } from '../common';

interface TransitionCardProps {
  cycle: Cycle;
  /** Inside a night that has not opened: disables the field and says until when. */
  openingLabel?: string;
}

export function TransitionCard({ cycle, openingLabel }: TransitionCardProps): ReactElement {
  const context = useAccessContext();
  const actions = useCycleActions(cycle.year);
  const text = cycle.transition?.text ?? '';
  const isWritable = canWriteTransition(cycle, context);
  return (
    <Card>
      <CardCaption icon="trail-sign-outline" label="Dein Übergang" />
      <AppText>Was lässt du im alten Jahr, was nimmst du mit ins neue?</AppText>
      {isWritable && (
        <AutosaveField
          label="Dein Übergang"
          hideLabel
          placeholder={openingLabel ?? 'Ein Text für alle zwölf Nächte. Er darf wachsen.'}
          editable={openingLabel === undefined}
          savedText={text}
          onSave={(savedText) => void actions.setTransition(savedText)}
          maxCharacters={MAX_TEXT_LENGTH}
          minLines={3}
        />
      )}
      {!isWritable && !isBlank(text) && <AppText variant="story">{text}</AppText>}
      {!isWritable && isBlank(text) && context.unlocked && (
        <AppText color="textSecondary">Hier steht nichts.</AppText>
      )}
      {!context.unlocked && (
        <PurchaseHint feature="transition" text="Dieses Feld gehört zur Freischaltung." />
      )}
    </Card>
  );
}
