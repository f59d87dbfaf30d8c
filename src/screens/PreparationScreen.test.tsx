import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { press, renderApp, restartApp, typeText } from '../../test/renderApp';

const PATH = '/preparation';

async function typeChecklistItem(label) {
  const services = await renderApp({ now: '2026-12-15T09:12', scenario: 'drafts', path: PATH });
  await press('Eigenes hinzufügen');
  await typeText('Was du bereitlegen möchtest', label);
  return services;
}

describe('an own checklist item', () => {
  test('is kept with its checkoff after a restart', async () => {
    const services = await typeChecklistItem('Wolldecke');
    await press('Hinzufügen');
    await press('Wolldecke', 'checkbox');

    await restartApp(services, { path: PATH });

    expect(screen.getByRole('checkbox', { name: 'Wolldecke' })).toBeChecked();
  });

  test("is kept when Android's back button closes the dialog", async () => {
    await typeChecklistItem('Wolldecke');

    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.getByRole('checkbox', { name: 'Wolldecke' })).toBeOnTheScreen();
  });

  test('is refused when it is blank', async () => {
    await typeChecklistItem(' ');

    await press('Hinzufügen');

    expect(screen.getByText('Schreib auf, was du bereitlegen möchtest.')).toBeOnTheScreen();
  });
});

test.each([
  ['2027-06-10T09:00', /ab dem 1\. Oktober vorbereiten/],
  ['2027-10-01T09:00', 'Neue Rauhnächte vorbereiten'],
])('points to the next season at %s', async (now, expectedText) => {
  await renderApp({ now, scenario: 'reflection', path: PATH });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
