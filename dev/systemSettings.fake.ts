import type { SystemSettings } from '../src/services/systemSettings';

export interface FakeSystemSettings extends SystemSettings {
  openedPages: ('app' | 'notifications')[];
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const fake: FakeSystemSettings = {
    openedPages: [],

    async openAppSettings() {
      fake.openedPages.push('app');
    },

    async openNotificationSettings() {
      fake.openedPages.push('notifications');
    },
  };
  return fake;
}
