import type { ReactElement } from 'react';
import { STANCE } from '../../content/stance';
import { getItem } from '../../domain/arrays';
import { type IconName, ListGroup, ListRow } from '../common';

const STANCE_ICONS: readonly IconName[] = ['eye-off-outline', 'leaf-outline', 'book-outline'];

export function StanceCard(): ReactElement {
  return (
    <ListGroup>
      {STANCE.map(({ title, text }, index) => (
        <ListRow key={title} icon={getItem(STANCE_ICONS, index)} label={title} detail={text} />
      ))}
    </ListGroup>
  );
}
