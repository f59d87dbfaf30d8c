import type { ReactElement } from 'react';
import { getChapter } from '../../content/chapters';
import { AppText, Card, CardCaption, OriginTag } from '../common';
import { CheckoffRow } from './CheckoffRow';
import type { NightSectionProps } from './nightProps';

export function TaskCard(props: NightSectionProps): ReactElement {
  const { task } = getChapter(props.night);
  return (
    <Card>
      <CardCaption
        icon="sunny-outline"
        label="Tagesaufgabe"
        accessory={<OriginTag origin={task.origin} />}
      />
      <AppText>{task.text}</AppText>
      <CheckoffRow {...props} checkoff="taskDone" />
    </Card>
  );
}
