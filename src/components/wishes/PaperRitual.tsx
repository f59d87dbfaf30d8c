import type { ReactElement } from 'react';
import { PAPER_RITUAL_STEPS } from '../../content/preparation';
import { isBlank } from '../../domain/text';
import type { Note } from '../../types/record';
import { AppText, Card, CardCaption, NumberedList, OriginTag } from '../common';

const DEADLINE_TEXT = 'Die Zeit zum Versiegeln ist vorbei.';

/** What remains for someone who did not seal before night 1: the drafts, and paper slips. */
export function PaperRitual({ drafts }: { drafts: readonly Note[] }): ReactElement {
  const draftTexts = drafts.map(({ text }) => text).filter((text) => !isBlank(text));
  const hasDrafts = draftTexts.length > 0;
  return (
    <>
      {hasDrafts && (
        <Card>
          <CardCaption icon="create-outline" label="Deine Entwürfe" />
          <AppText variant="story">
            {DEADLINE_TEXT} Deine Entwürfe sind gespeichert und stehen in den nächsten Rauhnächten
            wieder bereit.
          </AppText>
          <NumberedList items={draftTexts} />
        </Card>
      )}
      <Card>
        <CardCaption
          icon="mail-open-outline"
          label="Wünsche auf Papier"
          accessory={<OriginTag origin="modern" />}
        />
        <AppText variant="story">
          {!hasDrafts && `${DEADLINE_TEXT} `}
          Die Nächte stehen dir trotzdem offen, und deine Wünsche kannst du auf Zettel schreiben:
        </AppText>
        <NumberedList items={PAPER_RITUAL_STEPS} />
      </Card>
    </>
  );
}
