import { memo, type ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { getMonthName } from '../../domain/format';
import { AppText, Card, CardCaption, OriginTag } from '../common';
import { LoreList } from '../lore/LoreList';
import { ArchetypeCard } from './ArchetypeCard';
import { StoryCard } from './StoryCard';

interface ChapterReadingProps {
  night: number;
  month: number;
}

/** Story, lore, month name and archetype. Memoized, since no action of the user changes them. */
export const ChapterReading = memo(function ChapterReading({
  night,
  month,
}: ChapterReadingProps): ReactElement {
  const { story, lore, archetype } = getChapter(night);
  const monthName = getMonthName(month);
  return (
    <>
      <StoryCard story={story} />
      <Card>
        <CardCaption icon="library-outline" label="Überlieferung" />
        <LoreList entries={lore} />
      </Card>
      <Card>
        <CardCaption
          icon="calendar-outline"
          label="Monatsname"
          accessory={<OriginTag origin={monthName.origin} />}
        />
        <AppText variant="heading" role="heading">
          {monthName.oldName}, der {monthName.name}
        </AppText>
        <AppText>{monthName.meaning}</AppText>
      </Card>
      <ArchetypeCard archetype={archetype} />
    </>
  );
});
