import type { LinkingOptions } from '@react-navigation/native';
import { STACK_ROUTES, TAB_ROUTES } from './routes';
import type { RootStackParamList } from './types';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['zwoelfnacht://'],
  config: {
    // Puts the tabs beneath a linked screen, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: { screens: Object.fromEntries(TAB_ROUTES.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(STACK_ROUTES.map(({ name, path, parse }) => [name, { path, parse }])),
    },
  },
};
