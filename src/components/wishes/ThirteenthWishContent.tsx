import type { ReactElement } from 'react';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { getSeasonEnd } from '../../domain/season';
import { isBlank } from '../../domain/text';
import { readThirteenthWish } from '../../domain/wishes';
import { useCycleActions } from '../../hooks/useCycles';
import type { Cycle } from '../../types/cycle';
import { AppText, AutosaveField, Card, CardCaption } from '../common';
import { Countdown } from '../home/Countdown';
import { OpenedWish } from './OpenedWish';

export function ThirteenthWishContent({ cycle }: { cycle: Cycle }): ReactElement {
  const actions = useCycleActions(cycle.year);
  const wish = readThirteenthWish(cycle);

  if (cycle.wishes.status === 'draft') {
    return (
      <Card>
        <CardCaption icon="mail-open-outline" label="Nicht versiegelt" />
        <AppText centered>
          Einen dreizehnten Wunsch gibt es nur, wenn du vor der ersten Nacht dreizehn versiegelst.
        </AppText>
      </Card>
    );
  }
  if (!wish) {
    return (
      <Card>
        <CardCaption icon="hourglass-outline" label="Versiegelt bis zum 7. Januar" />
        <Countdown target={getSeasonEnd(cycle.year)} />
        <AppText color="textSecondary" centered>
          Welcher Wunsch bleibt, steht seit dem Versiegeln fest. Um ihn kümmerst du dich selbst.
        </AppText>
      </Card>
    );
  }
  const isArchived = cycle.archivedAt !== null;
  return (
    <>
      <OpenedWish text={wish.text} />
      <Card>
        <CardCaption icon="footsteps-outline" label="Dieser Wunsch liegt in deiner Hand" />
        {isArchived ? (
          <AppText variant="story">{isBlank(wish.note) ? 'Ohne Notiz' : wish.note}</AppText>
        ) : (
          <AutosaveField
            label="Deine Notiz"
            placeholder="Was wäre ein erster kleiner Schritt?"
            savedText={wish.note}
            onSave={(text) => void actions.setThirteenthNote(text)}
            maxCharacters={MAX_TEXT_LENGTH}
            minLines={4}
          />
        )}
      </Card>
    </>
  );
}
