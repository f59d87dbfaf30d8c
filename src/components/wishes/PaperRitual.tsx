import type { ReactElement } from 'react';
import { PAPER_RITUAL_STEPS } from '../../content/preparation';
import { isBlank } from '../../domain/text';
import type { Note } from '../../types/record';
import { AppText, Card, CardCaption, NumberedList, OriginTag } from '../common';

/** What remains for someone who did not seal before night 1. */
export function PaperRitual({ drafts }: { drafts: readonly Note[] }): ReactElement {
  const draftTexts = drafts.map(({ text }) => text).filter((text) => !isBlank(text));
  return (
    <>
      <Card>
        <CardCaption
          icon="mail-open-outline"
          label="Wünsche auf Papier"
          accessory={<OriginTag origin="modern" />}
        />
        <AppText variant="story">
          Die Zeit zum Versiegeln ist vorbei. Alles andere in den Nächten steht dir offen, und die
          Wünsche gehen auch mit Zetteln:
        </AppText>
        <NumberedList items={PAPER_RITUAL_STEPS} />
      </Card>
      {draftTexts.length > 0 && (
        <Card>
          <CardCaption icon="create-outline" label="Deine Entwürfe" />
          <NumberedList items={draftTexts} />
          <AppText variant="caption" color="textSecondary">
            Sie warten in den nächsten Rauhnächten wieder auf dich.
          </AppText>
        </Card>
      )}
    </>
  );
}
