import type { NightAccess } from '../../domain/access';
import type { Cycle } from '../../types/cycle';

/** What each section of a night's page is given. */
export interface NightSectionProps {
  cycle: Cycle;
  night: number;
  access: NightAccess;
}
