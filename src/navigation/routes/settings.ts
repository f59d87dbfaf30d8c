import type { PaidFeature } from '../../types/purchase';
import type { StackRoute } from '../route';

export type SettingsParams = {
  Settings: undefined;
  Privacy: undefined;
  Purchase: { feature?: PaidFeature } | undefined;
};

export const SETTINGS_ROUTES: readonly StackRoute[] = [];
