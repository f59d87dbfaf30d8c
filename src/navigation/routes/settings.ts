import { parsePaidFeature } from '../../domain/purchase';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { PurchaseScreen } from '../../screens/PurchaseScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { PaidFeature } from '../../types/purchase';
import type { StackRoute } from '../route';

export type SettingsParams = {
  Settings: undefined;
  Privacy: undefined;
  Purchase: { feature?: PaidFeature } | undefined;
};

export const SETTINGS_ROUTES: readonly StackRoute[] = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Privacy', component: PrivacyScreen, path: 'privacy' },
  {
    name: 'Purchase',
    component: PurchaseScreen,
    path: 'purchase',
    parse: { feature: parsePaidFeature },
    options: { animation: 'slide_from_bottom' },
  },
];
