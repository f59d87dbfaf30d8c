import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { createDraftCycle } from '../../dev/scenarios/sampleCycles';
import {
  advanceTime,
  press,
  readStores,
  renderApp,
  restartApp,
  setAppState,
  typeText,
} from '../../test/renderApp';

function openEditor(draftCount, now = '2026-12-15T12:00') {
  return renderApp({
    now,
    data: { cycles: [createDraftCycle(2027, draftCount)] },
    path: '/wishes',
  });
}

async function readWishes(services) {
  return (await readStores(services)).cycles[0].wishes;
}

async function sealWishes() {
  await press('Wünsche versiegeln');
  await press('Versiegeln');
}

describe('sealing', () => {
  test('is refused with twelve wishes, and the empty field is highlighted', async () => {
    await openEditor(12);

    await press('Wünsche versiegeln');

    expect(screen.queryByRole('button', { name: 'Versiegeln' })).toBeNull();
    expect(screen.getByText(/Hier fehlt noch ein Wunsch/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wunsch 13')).toHaveStyle({ borderColor: '#A63D32' });
  });

  test('counts whitespace as empty', async () => {
    await openEditor(12);
    await typeText('Wunsch 13', ' \n ');

    await press('Wünsche versiegeln');

    expect(screen.getByText(/Hier fehlt noch ein Wunsch/)).toBeOnTheScreen();
  });

  test('includes text that was typed a moment before', async () => {
    const services = await openEditor(12);
    fireEvent.changeText(screen.getByLabelText('Wunsch 13'), 'Ans Meer');

    await sealWishes();

    expect((await readWishes(services)).status).toBe('sealed');
  });

  test('names the opening date in its confirmation', async () => {
    await openEditor(13);

    await press('Wünsche versiegeln');

    expect(screen.getByText(/7\. Januar 2027/)).toBeOnTheScreen();
  });

  test('does not happen when the confirmation is cancelled', async () => {
    const services = await openEditor(13);
    await press('Wünsche versiegeln');

    await press('Abbrechen');

    expect((await readWishes(services)).status).toBe('draft');
  });

  test('ends at 18:00 and keeps the drafts readable', async () => {
    await openEditor(7, '2026-12-24T17:59:50');

    await advanceTime(11_000);

    expect(screen.queryByRole('button', { name: 'Wünsche versiegeln' })).toBeNull();
    expect(screen.getByText(/Deine Entwürfe sind gespeichert/)).toBeOnTheScreen();
    expect(screen.getByText('Testwunsch 7')).toBeOnTheScreen();
  });
});

test('sealed wishes are neither rendered nor editable', async () => {
  await openEditor(13);

  await sealWishes();

  expect(screen.getByText('Versiegelt')).toBeOnTheScreen();
  expect(screen.queryAllByDisplayValue(/./, { includeHiddenElements: true })).toEqual([]);
  expect(screen.queryAllByText(/Testwunsch/, { includeHiddenElements: true })).toEqual([]);
});

describe('typing', () => {
  test('keeps seven drafts when the app goes inactive and is killed', async () => {
    const services = await openEditor(0);
    for (let number = 1; number <= 7; number += 1) {
      fireEvent.changeText(screen.getByLabelText(`Wunsch ${number}`), `Entwurf ${number}`);
    }

    await setAppState('inactive');
    await restartApp(services, { path: '/wishes' });

    expect(screen.getAllByDisplayValue(/Entwurf/)).toHaveLength(7);
  });

  test('moves to the following field with "next"', async () => {
    await openEditor(0);

    fireEvent(screen.getByLabelText('Wunsch 5'), 'submitEditing');

    const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
    expect(focusedInput).toMatchObject({ props: { 'aria-label': 'Wunsch 6' } });
  });

  test('closes the keyboard after the thirteenth field', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openEditor(0);

    fireEvent(screen.getByLabelText('Wunsch 13'), 'submitEditing');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('counts 279 letters and an emoji as 280, in counter and validation', async () => {
    const services = await openEditor(12);

    await typeText('Wunsch 13', `${'a'.repeat(279)}🌙`);

    expect(screen.getByText('280 von 280 Zeichen')).toBeOnTheScreen();
    await sealWishes();
    expect((await readWishes(services)).status).toBe('sealed');
  });

  test('keeps a wish that is too long and says by how much', async () => {
    const services = await openEditor(12);

    await typeText('Wunsch 13', 'a'.repeat(283));

    expect(screen.getByText(/3 Zeichen zu viel/)).toBeOnTheScreen();
    expect((await readWishes(services)).drafts[12].text).toHaveLength(283);
  });

  test('refuses a huge paste and keeps the earlier text', async () => {
    await openEditor(1);

    await typeText('Wunsch 1', 'a'.repeat(1_000_000));

    expect(screen.getByText(/viel zu lang/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wunsch 1')).toHaveDisplayValue('Testwunsch 1');
  });
});

describe('a failed write', () => {
  test('shows a toast and a notice, and keeps the text', async () => {
    const services = await openEditor(1);
    services.storage.failingWriteCount = 1;

    await typeText('Wunsch 2', 'Ans Meer');

    expect(screen.getByText(/Das Speichern hat nicht geklappt/)).toBeOnTheScreen();
    expect(screen.getByText(/Noch nicht gespeichert/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wunsch 2')).toHaveDisplayValue('Ans Meer');
  });

  test('is retried until text and older data are stored', async () => {
    const services = await openEditor(1);
    services.storage.failingWriteCount = 1;
    await typeText('Wunsch 2', 'Ans Meer');

    await advanceTime(2000);

    expect(screen.queryByText(/Noch nicht gespeichert/)).toBeNull();
    const { drafts } = await readWishes(services);
    expect(drafts.slice(0, 2).map(({ text }) => text)).toEqual(['Testwunsch 1', 'Ans Meer']);
  });
});

test('offers prompts by area of life', async () => {
  await openEditor(5);
  await press('Anregungen ansehen');

  await press('Zuhause', 'radio');

  expect(screen.getByText('Wer soll einmal an deinem Tisch sitzen?')).toBeOnTheScreen();
});

describe('the thirteenth wish', () => {
  async function openThirteenthWish(now) {
    const services = await renderApp({ now: '2026-12-15T12:00', scenario: 'sealed' });
    await restartApp(services, { now, path: '/wishes/thirteenth' });
    return services;
  }

  test('is locked on 6 January at 23:59', async () => {
    await openThirteenthWish('2027-01-06T23:59');

    expect(screen.getByText('Versiegelt bis zum 7. Januar')).toBeOnTheScreen();
    expect(screen.queryByText(/Testwunsch/, { includeHiddenElements: true })).toBeNull();
  });

  test('shows its text from 7 January 00:00', async () => {
    await openThirteenthWish('2027-01-06T23:59');

    await advanceTime(60_000);

    expect(screen.getByText(/^Testwunsch \d+$/)).toBeOnTheScreen();
  });

  test.each([
    ['2026-12-15T12:00', /Schreib dreizehn Wünsche auf/],
    ['2027-01-07T14:00', /ist der übrige dein dreizehnter/],
  ])('is explained at %s to someone who has not sealed', async (now, expectedText) => {
    const data = { cycles: [createDraftCycle(2027, 0)] };

    await renderApp({ now, data, path: '/wishes/thirteenth' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('stays open with its note when the clock is set back', async () => {
    const services = await openThirteenthWish('2027-01-07T09:00');
    await typeText('Deine Notiz', 'Im März anfangen');

    await restartApp(services, { now: '2027-01-02T09:00', path: '/wishes/thirteenth' });

    expect(screen.getByLabelText('Deine Notiz')).toHaveDisplayValue('Im März anfangen');
  });
});
