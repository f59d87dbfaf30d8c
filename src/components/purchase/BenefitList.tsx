import type { ReactElement } from 'react';
import { type BenefitId, BENEFITS } from '../../content/purchase';
import { type IconName, ListGroup, ListRow } from '../common';

const BENEFIT_ICONS: Record<BenefitId, IconName> = {
  nights: 'moon-outline',
  months: 'calendar-outline',
  yearReview: 'trail-sign-outline',
  keepsakes: 'document-text-outline',
};

export function BenefitList({ firstId }: { firstId: BenefitId }): ReactElement {
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === firstId),
    ...BENEFITS.filter(({ id }) => id !== firstId),
  ];
  return (
    <ListGroup title="Ein Kauf für alle Jahre">
      {benefits.map(({ id, title, text }) => (
        <ListRow key={id} icon={BENEFIT_ICONS[id]} label={title} detail={text} />
      ))}
    </ListGroup>
  );
}
