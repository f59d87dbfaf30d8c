import { fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { createDraftCycle } from '../../dev/scenarios/sampleCycles';
import { createFakeServices } from '../../dev/services.fake';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
} from '../../test/renderApp';
import { getWidgetSnapshot } from '../domain/widgetTimeline';

const EVENING_LABEL = 'Abends um 18:00';
const MORNING_LABEL = 'Morgens um 9:00';
const OPEN_SETTINGS_LABEL = 'Systemeinstellungen öffnen';

function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ now: '2026-12-10T12:00', scenario: 'sealed', path: '/settings', ...options });
}

async function setSwitch(name: string, value: boolean) {
  fireEvent.press(screen.getByRole('switch', { name, checked: !value }));
  await advanceTime(50);
}

async function chooseStartDay(label: string) {
  await press('Erster Abend');
  await press(label, 'radio');
}

describe('reminders', () => {
  test('request the permission on the first toggle, not before', async () => {
    const { notifications } = await openSettings();
    expect(notifications.permissionRequestCount).toBe(0);

    await setSwitch(MORNING_LABEL, true);

    expect(notifications.permissionRequestCount).toBe(1);
  });

  test('are exactly five from 30 December at 19:00, also after three restarts', async () => {
    const services = await openSettings({ now: '2026-12-30T19:00' });
    await setSwitch(EVENING_LABEL, true);

    for (let count = 0; count < 3; count += 1) await restartApp(services);

    expect(services.notifications.scheduled.map(({ date }) => date.getDate())).toEqual([
      31, 1, 2, 3, 4,
    ]);
  });

  test('are cancelled by switching off', async () => {
    const { notifications } = await openSettings({ settings: { remind18: true } });

    await setSwitch(EVENING_LABEL, false);

    expect(notifications.scheduled).toEqual([]);
  });

  test('revert after a denial', async () => {
    const services = await openSettings();
    services.notifications.permission = 'denied';

    await setSwitch(EVENING_LABEL, true);

    expect((await readStores(services)).settings.remind18).toBe(false);
  });

  test('offer the system settings after a denial', async () => {
    const { notifications, systemSettings } = await openSettings();
    notifications.permission = 'denied';
    await setSwitch(EVENING_LABEL, true);

    await press(OPEN_SETTINGS_LABEL);

    expect(systemSettings.openedPages).toEqual(['notifications']);
  });

  test('show a permission that was withdrawn later', async () => {
    const { notifications } = await openSettings({ settings: { remind9: true } });
    expect(screen.queryByText(OPEN_SETTINGS_LABEL)).toBeNull();
    notifications.permission = 'denied';

    await setAppState('active');

    expect(screen.getByText(OPEN_SETTINGS_LABEL)).toBeOnTheScreen();
  });

  test('are rebuilt on foreground after the system dropped them', async () => {
    const { notifications } = await openSettings({ settings: { remind9: true, remind18: true } });
    notifications.scheduled = [];

    await setAppState('active');
    await advanceTime();

    expect(notifications.scheduled).toHaveLength(24);
  });

  test('are rebuilt for local time on foreground after a change of time zone', async () => {
    const { notifications } = await openSettings({ settings: { remind18: true } });
    const localReminders = notifications.scheduled;
    // What an earlier start in America/New_York leaves behind.
    notifications.scheduled = localReminders.map((reminder) => ({
      ...reminder,
      date: addHours(reminder.date, 6),
    }));

    await setAppState('active');
    await advanceTime();

    expect(notifications.scheduled).toEqual(localReminders);
  });

  test('follow the start evening', async () => {
    const { notifications } = await openSettings({ settings: { remind18: true } });

    await chooseStartDay('25. Dezember');
    await press('Übernehmen');

    expect(notifications.scheduled.at(0)?.date).toEqual(new Date('2026-12-25T18:00'));
  });
});

describe('the start evening', () => {
  const lateOptions = {
    now: '2026-12-24T19:00',
    scenario: 'empty' as const,
    data: { cycles: [{ ...createDraftCycle(2027, 8), startDay: 25 as const }] },
  };

  test('cannot be changed once night 1 has opened', async () => {
    await openSettings({ now: '2026-12-24T18:00' });

    expect(screen.getByText('Erster Abend')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Erster Abend' })).toBeNull();
  });

  test('warns and stays unchanged until a change that ends sealing is confirmed', async () => {
    const services = await openSettings(lateOptions);

    await chooseStartDay('24. Dezember');

    expect(screen.getByText(/nicht mehr versiegeln/)).toBeOnTheScreen();
    expect((await readStores(services)).cycles).toMatchObject([{ startDay: 25 }]);
  });

  test('warns as soon as 18:00 passes while its dialog is open', async () => {
    await openSettings({ ...lateOptions, now: '2026-12-24T17:59:50' });
    await chooseStartDay('24. Dezember');

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Ohne Versiegeln beginnen' })).toBeOnTheScreen();
  });

  test('changes after that confirmation', async () => {
    const services = await openSettings(lateOptions);
    await chooseStartDay('24. Dezember');

    await press('Ohne Versiegeln beginnen');

    expect((await readStores(services)).cycles).toMatchObject([{ startDay: 24 }]);
  });
});

describe('other settings', () => {
  test('store the month mapping, also during the nights', async () => {
    const services = await openSettings({ now: '2026-12-28T12:00' });

    await press('Monat der ersten Nacht');
    await press('März', 'radio');

    expect((await readStores(services)).cycles).toMatchObject([{ nightOneMonth: 'mar' }]);
  });

  test('store the theme', async () => {
    const services = await openSettings();

    await press('Erscheinungsbild');
    await press('Dunkel', 'radio');

    expect((await readStores(services)).settings.theme).toBe('dark');
  });

  test('store that haptics are off', async () => {
    const services = await openSettings();

    await setSwitch('Vibration', false);

    expect((await readStores(services)).settings.haptics).toBe(false);
  });

  test("lead to a privacy page that names the phone's own backup", async () => {
    await openSettings();

    await press('Datenschutz');

    expect(screen.getByText('Die Sicherung deines Telefons')).toBeOnTheScreen();
  });
});

describe('the widget', () => {
  test('shows night 4 on 27 December at 18:01 after a last start on 24 December', async () => {
    const { widget } = await openSettings({ now: '2026-12-24T12:00' });

    const snapshot = getWidgetSnapshot(widget.timeline, new Date('2026-12-27T18:01'));

    expect(snapshot.overline).toBe('Vierte Nacht');
  });

  test('follows the month mapping', async () => {
    const { widget } = await openSettings({ now: '2026-12-24T19:00' });

    await press('Monat der ersten Nacht');
    await press('März', 'radio');

    expect(widget.timeline.at(0)?.snapshot.title).toBe('Lenzing');
  });

  test('is updated on foreground', async () => {
    const { widget, clock } = await openSettings();
    clock.setNow('2026-12-26T19:00');

    await setAppState('active');

    expect(widget.timeline.at(0)?.snapshot.overline).toBe('Dritte Nacht');
  });

  test('fails without a message', async () => {
    const services = createFakeServices();
    services.widget.update = () => Promise.reject(new Error('Widget module is unavailable'));

    await openSettings({ services });

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});
