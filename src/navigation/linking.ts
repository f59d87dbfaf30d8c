import type { LinkingOptions } from '@react-navigation/native';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import type { RootStackParamList } from './types';

/** `firstRoute` is put beneath a linked screen, so that Back leads somewhere. */
export function createLinking(
  firstRoute: 'Tabs' | 'Onboarding',
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['zwoelfnacht://'],
    config: {
      initialRouteName: firstRoute,
      screens: {
        Onboarding: 'welcome',
        Tabs: { screens: Object.fromEntries(TAB_ROUTES.map(({ name, path }) => [name, path])) },
        ...Object.fromEntries(STACK_ROUTES.map(({ name, path, parse }) => [name, { path, parse }])),
      },
    },
  };
}
