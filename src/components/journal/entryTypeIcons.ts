import type { EntryType } from '../../types/journal';
import type { IconName } from '../common';

export const ENTRY_TYPE_ICONS: Record<EntryType, IconName> = {
  thought: 'bulb-outline',
  dream: 'cloudy-night-outline',
  encounter: 'people-outline',
  observation: 'eye-outline',
};
