import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { AppText } from '../common';

/** The sentence of the night's archetype. */
export function NightSentence({ night }: { night: number }): ReactElement {
  return (
    <AppText variant="heading" centered>
      {`„${getChapter(night).archetype.sentence}“`}
    </AppText>
  );
}
