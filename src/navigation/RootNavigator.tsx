import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';
import { useTheme } from '../contexts/ThemeContext';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { selectCurrentCycle } from '../stores/cycleStore';
import { type ColorScheme, getColors } from '../theme';
import { createLinking } from './linking';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

interface RootNavigatorProps {
  /** Rendered after the screens, with access to `useNavigation`. */
  children?: ReactNode;
}

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, error } = getColors(scheme);
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

export function RootNavigator({ children }: RootNavigatorProps): ReactElement {
  const { scheme } = useTheme();
  const { cycles, pendingEdits } = useStores();
  const hasCycle = useStore(cycles, (state) => selectCurrentCycle(state) !== null);
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const linking = useMemo(() => createLinking(hasCycle ? 'Tabs' : 'Onboarding'), [hasCycle]);
  const routes = STACK_ROUTES.filter((route) => hasCycle || route.isAvailableWithoutCycle);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={pendingEdits.flushAll}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCycle ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {routes.map(({ name, component, options }) => (
          <Stack.Screen
            key={name}
            // Leaves the route when the first screen changes, so it is never alone on the stack.
            navigationKey={String(hasCycle)}
            name={name}
            component={component}
            options={isMotionReduced ? { ...options, animation: 'fade' } : options}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
