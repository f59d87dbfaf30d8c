import { act, screen } from '@testing-library/react-native';
import { SCENARIOS, type ScenarioData } from '../../../dev/scenarios/scenarios';
import { createFakeServices, type FakeServices } from '../../../dev/services.fake';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';

const NOW = '2026-12-26T19:00';
const ACCEPT_LABEL = 'Erinnere mich';

async function tapReminder({ notifications }: FakeServices, path: string) {
  await act(async () => notifications.simulateTap(path));
  await advanceTime(50);
}

describe('a tap on a reminder', () => {
  test('opens its night', async () => {
    const services = await renderApp({ now: NOW, scenario: 'sealed' });

    await tapReminder(services, '/nights/3');

    expect(screen.getByRole('heading', { name: '3 von 12' })).toBeOnTheScreen();
  });

  test('opens its night on a cold start, above the tabs', async () => {
    const services = createFakeServices();
    services.notifications.simulateTap('/nights/3');

    await renderApp({ now: NOW, scenario: 'sealed', services });

    expect(screen.getByRole('heading', { name: '3 von 12' })).toBeOnTheScreen();
    await press('Zurück');
    expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('waits until onboarding has created the screens of the season', async () => {
    const services = createFakeServices();
    services.notifications.simulateTap('/nights/3');
    await renderApp({ now: NOW, services });

    await press('Weiter');
    await press('Weiter');
    await press('Beginnen');

    expect(screen.getByRole('heading', { name: '3 von 12' })).toBeOnTheScreen();
  });

  test('files a dream under its own night, also a day late', async () => {
    const services = await renderApp({ now: NOW, scenario: 'sealed', settings: { remind9: true } });
    const [morningAfterNightThree] = services.notifications.scheduled;
    services.clock.setNow('2026-12-28T10:00');

    await tapReminder(services, morningAfterNightThree?.path ?? '');
    await typeText('Dein Eintrag', 'Ein Haus am See');

    expect((await readStores(services)).entries).toMatchObject([
      { type: 'dream', date: '2026-12-27', night: 3 },
    ]);
  });
});

describe('the reminder offer', () => {
  const sealed = { now: '2026-12-10T12:00', scenario: 'sealed' } as const;

  test('does not show before sealing', async () => {
    await renderApp({ ...sealed, scenario: 'drafts' });

    expect(screen.queryByText(ACCEPT_LABEL)).toBeNull();
  });

  test('switches both reminders on', async () => {
    const { notifications } = await renderApp(sealed);

    await press(ACCEPT_LABEL);

    expect(notifications.scheduled).toHaveLength(24);
  });

  test('does not return once declined', async () => {
    const services = await renderApp(sealed);
    await press('Nein, danke');

    await restartApp(services);

    expect(screen.queryByText(ACCEPT_LABEL)).toBeNull();
  });

  test('offers the system settings after a denial', async () => {
    const { notifications } = await renderApp(sealed);
    notifications.permission = 'denied';

    await press(ACCEPT_LABEL);

    expect(screen.getByText('Systemeinstellungen öffnen')).toBeOnTheScreen();
  });
});

describe('widget and reminders', () => {
  test('do not update when text is saved', async () => {
    const services = await renderApp({
      now: '2026-12-10T12:00',
      scenario: 'preparation',
      path: '/wishes',
    });
    const updateWidget = jest.spyOn(services.widget, 'update');
    const readSchedule = jest.spyOn(services.notifications, 'getScheduledReminders');

    await typeText('Wunsch 1', 'Mehr Zeit am Wasser');

    expect(updateWidget).not.toHaveBeenCalled();
    expect(readSchedule).not.toHaveBeenCalled();
  });

  test("contain none of the user's text", async () => {
    // The sample's sealed wishes already begin with this word.
    const marker = 'Testwunsch';
    const services = createFakeServices();
    const sample = SCENARIOS.reflection({
      now: new Date(NOW),
      random: services.random.getFraction,
      createPhoto: services.photos.createSamplePhoto,
    });
    const data: ScenarioData = JSON.parse(JSON.stringify(sample), (key, value) =>
      key === 'text' || key === 'label' ? marker : value,
    );

    await renderApp({ now: NOW, data, settings: { remind9: true, remind18: true }, services });

    const outputs = [services.widget.timeline, services.notifications.scheduled];
    expect(outputs).not.toContainEqual([]);
    expect(JSON.stringify(outputs)).not.toContain(marker);
  });
});
