import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { APP_STATES, ROUTE_SAMPLES, type RouteSample } from '../../test/routeSamples';
import { TEXT_COLOR_PAIRS } from '../../test/textColorPairs';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { darkColors, lightColors } from '../theme';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const ROUTES = [
  { name: 'Onboarding', component: OnboardingScreen },
  ...TAB_ROUTES,
  ...STACK_ROUTES,
];

/** The words of libraries' default labels, and of values that were formatted by mistake. */
const NON_GERMAN_PATTERN =
  /\b(back|button|cancel|close|loading|of|sheet|tab|the|false|NaN|null|object|undefined)\b/i;

async function openRoute({ route, path, state, buttonLabel }: RouteSample) {
  const { scenario, now, unlocked } = APP_STATES[state];
  await renderApp({ scenario, now, path, settings: { unlocked: unlocked === '1' } });
  if (buttonLabel) await press(buttonLabel);
  // Lets deferred content mount.
  await advanceTime(500);
  // Throws if the link led to another screen.
  screen.UNSAFE_getByType(ROUTES.find(({ name }) => name === route).component);
}

function findHostElements(predicate: (element: ReactTestInstance) => boolean) {
  return screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && predicate(element),
  );
}

/** What a screen reader gets for each pressable, text field and switch. */
function listControls() {
  return findHostElements(
    ({ type, props }) => type === 'TextInput' || 'onClick' in props || /Switch/.test(String(type)),
  )
    .filter((element) => !isHiddenFromAccessibility(element))
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel ?? '',
    }));
}

function isGermanLabel(label: string) {
  return /\p{L}{2}/u.test(label) && !NON_GERMAN_PATTERN.test(label);
}

function findBackgroundColor(element: ReactTestInstance | null): string | undefined {
  if (!element) return undefined;
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  return style?.backgroundColor ?? findBackgroundColor(element.parent);
}

/** The texts whose colour and background are tokens of one theme, but no tested pair. */
function listUntestedColorPairs() {
  const texts = findHostElements(({ type }) => type === 'Text').map((element) => ({
    text: element.children.filter((child) => typeof child === 'string').join(''),
    color: StyleSheet.flatten(element.props.style)?.color,
    backgroundColor: findBackgroundColor(element),
  }));
  return [lightColors, darkColors].flatMap((colors) => {
    const themeColors = Object.values(colors);
    return texts.filter(
      ({ text, color, backgroundColor }) =>
        // An icon is a glyph from the font's private use area.
        /[\p{L}\p{N}]/u.test(text) &&
        themeColors.includes(color) &&
        themeColors.includes(backgroundColor) &&
        !TEXT_COLOR_PAIRS.some(
          ([textToken, backgroundToken]) =>
            colors[textToken] === color && colors[backgroundToken] === backgroundColor,
        ),
    );
  });
}

test('every route has a sample', () => {
  expect(new Set(ROUTE_SAMPLES.map(({ route }) => route))).toEqual(
    new Set(ROUTES.map(({ name }) => name)),
  );
});

// One test for each sample, because opening a screen takes most of the time.
test.each(ROUTE_SAMPLES)('$route is accessible in the state $state', async (sample) => {
  await openRoute(sample);

  const controls = listControls();
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role }) => !role)).toEqual([]);
  expect(controls.filter(({ label }) => !isGermanLabel(label))).toEqual([]);
  expect(listUntestedColorPairs()).toEqual([]);
});
