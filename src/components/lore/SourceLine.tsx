import type { ReactElement } from 'react';
import { formatSource } from '../../domain/format';
import type { Source } from '../../types/content';
import { AppText } from '../common';

interface SourceLineProps {
  region: string;
  sources: readonly Source[];
}

export function SourceLine({ region, sources }: SourceLineProps): ReactElement {
  return (
    <AppText variant="small" color="textSecondary">
      {[region, ...sources.map(formatSource)].join(' · ')}
    </AppText>
  );
}
