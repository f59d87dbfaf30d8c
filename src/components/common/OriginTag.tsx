import type { ReactElement } from 'react';
import { ORIGIN_LABELS } from '../../content/labels';
import type { Origin } from '../../types/content';
import { Badge, type BadgeTone } from './Badge';

const ORIGIN_TONES: Record<Origin, BadgeTone> = {
  custom: 'accent',
  symbol: 'neutral',
  modern: 'primary',
};

export function OriginTag({ origin }: { origin: Origin }): ReactElement {
  return <Badge label={ORIGIN_LABELS[origin]} tone={ORIGIN_TONES[origin]} />;
}
