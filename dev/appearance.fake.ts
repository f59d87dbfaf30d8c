import type { Appearance } from '../src/services/appearance';
import type { Settings } from '../src/types/settings';

export interface FakeAppearance extends Appearance {
  theme: Settings['theme'];
}

export function createFakeAppearance(): FakeAppearance {
  const appearance: FakeAppearance = {
    theme: 'system',
    setTheme(theme) {
      appearance.theme = theme;
    },
  };
  return appearance;
}
