import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { createFakeServices } from '../dev/services.fake';
import { advanceTime, renderApp, typeText } from '../test/renderApp';
import { ScreenFooter } from './components/common';

const OPTIONS = { now: '2026-12-10T12:00', scenario: 'preparation', path: '/wishes' } as const;

test('the theme setting reaches system views', async () => {
  const { appearance } = await renderApp({ ...OPTIONS, settings: { theme: 'dark' } });

  expect(appearance.theme).toBe('dark');
});

test('a light screen beneath the app lock leaves the status bar to the cover', async () => {
  const services = createFakeServices();
  services.authentication.result = 'failed';

  await renderApp({ ...OPTIONS, settings: { appLock: true, theme: 'light' }, services });

  expect(screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style)).toEqual(['light']);
});

test('the save failure notice replaces the bottom inset of a footer', async () => {
  const { storage } = await renderApp(OPTIONS);
  storage.failingWriteCount = Infinity;
  await typeText('Wunsch 1', 'Mehr Zeit am Wasser');
  await advanceTime(50);

  fireEvent(screen.getByTestId('save-failure-notice'), 'layout', {
    nativeEvent: { layout: { height: 78 } },
  });

  const footerViews = screen.UNSAFE_getByType(ScreenFooter).findAllByType('View');
  expect(footerViews[1]).toHaveStyle({ paddingBottom: 78 });
});
