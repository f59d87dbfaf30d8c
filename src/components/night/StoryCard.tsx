import type { ReactElement } from 'react';
import type { Story } from '../../types/content';
import { AppText, Card, CardCaption, OriginTag } from '../common';
import { SourceLine } from '../lore/SourceLine';

export function StoryCard({ story }: { story: Story }): ReactElement {
  return (
    <Card>
      <CardCaption
        icon="book-outline"
        label="Geschichte"
        accessory={<OriginTag origin={story.origin} />}
      />
      <AppText variant="heading" role="heading">
        {story.title}
      </AppText>
      {story.paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="story">
          {paragraph}
        </AppText>
      ))}
      <SourceLine region={story.region} sources={story.sources} />
    </Card>
  );
}
