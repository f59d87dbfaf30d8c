import type { ReactElement } from 'react';
import { isBlank } from '../../domain/text';
import { countWrittenDrafts } from '../../domain/wishes';
import type { Cycle } from '../../types/cycle';
import { Card, CardCaption } from '../common';
import { ReadingBlock } from '../review/ReadingBlock';

/** The wishes of an archived cycle that were written and never sealed. */
export function ArchivedDrafts({ cycle }: { cycle: Cycle }): ReactElement | null {
  const { wishes, archivedAt } = cycle;
  if (archivedAt === null || wishes.status !== 'draft') return null;
  if (countWrittenDrafts(wishes.drafts) === 0) return null;
  return (
    <Card>
      <CardCaption icon="mail-outline" label="Unversiegelte Wünsche" />
      {wishes.drafts.map(
        ({ text }, index) =>
          !isBlank(text) && (
            <ReadingBlock key={index} caption={`Wunsch ${index + 1}`} text={text} />
          ),
      )}
    </Card>
  );
}
