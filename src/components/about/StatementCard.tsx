import type { ReactElement } from 'react';
import { AppText, Card, CardCaption, type IconName } from '../common';

interface StatementCardProps {
  icon: IconName;
  label: string;
  text: string;
}

export function StatementCard({ icon, label, text }: StatementCardProps): ReactElement {
  return (
    <Card>
      <CardCaption icon={icon} label={label} />
      <AppText>{text}</AppText>
    </Card>
  );
}
