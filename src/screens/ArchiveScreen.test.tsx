import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import {
  createDraftCycle,
  createEmptyCycle,
  createFilledCycle,
  createSealedCycle,
} from '../../dev/scenarios/sampleCycles';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { addAnswer, createEntry, getFirstQuestion } from '../../test/reviewFixtures';
import { getChapter } from '../content/chapters';
import { getItem } from '../domain/arrays';
import { NIGHT_NUMBERS } from '../domain/season';
import { releaseWish } from '../domain/wishes';
import type { JournalEntry } from '../types/journal';

const cycle = createEmptyCycle(2027);
const previousCycle = addAnswer(createEmptyCycle(2026), 1, 'Alte Antwort');
const getFraction = () => 0.5;

function openPath(
  path: string,
  {
    now = '2027-05-15T12:00',
    cycles = [cycle, previousCycle],
    entries = [] as JournalEntry[],
    unlocked = false,
  } = {},
) {
  return renderApp({ now, path, data: { cycles, entries }, settings: { unlocked } });
}

describe('archive', () => {
  test('lists the cycles, newest first', async () => {
    await openPath('/archive');

    const cards = screen.getAllByRole('button', { name: /^Rauhnächte \d/ });
    expect(cards).toHaveLength(2);
    expect(cards[0]).toHaveTextContent(/2026\/27.*Aktuell/);
  });

  test('shows an invitation while no cycle is archived', async () => {
    await openPath('/archive', { cycles: [cycle] });

    expect(screen.getByText('Hier sammeln sich deine Winter')).toBeOnTheScreen();
  });

  test('leads to the answers of an archived cycle without the purchase', async () => {
    await openPath('/archive');

    await press('Rauhnächte 2025/26');
    await press('Rückblick auf die Nächte');

    expect(screen.getByText('Alte Antwort')).toBeOnTheScreen();
  });

  test('shows the unsealed drafts of an archived cycle', async () => {
    await openPath('/archive/2026', { cycles: [cycle, createDraftCycle(2026, 2)] });

    expect(screen.getAllByText(/Testwunsch/)).toHaveLength(2);
  });

  test('does not invite writing in an empty archived cycle', async () => {
    await openPath('/archive/2026', { cycles: [cycle, createEmptyCycle(2026)] });

    expect(screen.getByText('Aus diesen Nächten gibt es keine Einträge.')).toBeOnTheScreen();
  });

  test('shows no text of sealed wishes', async () => {
    await openPath('/archive/2026', { cycles: [cycle, createFilledCycle(2026, 2, getFraction)] });

    expect(screen.getByRole('button', { name: 'Der dreizehnte Wunsch' })).toBeOnTheScreen();
    expect(screen.queryByText(/Testwunsch/)).toBeNull();
  });
});

describe('export', () => {
  test('shares an archived cycle as a .txt file with nights, answers and entries', async () => {
    const entries = [createEntry('2025-12-25', 'Alter Traum', { night: 1 })];
    const { sharing } = await openPath('/archive', { entries });

    await press('Rauhnächte 2025/26');
    await press('Als Text exportieren');
    await advanceTime(1000);

    const file = getItem(sharing.sharedFiles, 0);
    expect(file.name).toMatch(/2025-26\.txt$/);
    expect(strFromU8(file.bytes)).toMatch(/Erste Nacht.*Alte Antwort.*Alter Traum/is);
  });

  test('follows a purchase, which also makes night 9 readable before its evening', async () => {
    const cycles = [addAnswer(addAnswer(cycle, 1, 'Antwort Nr. 1.'), 2, 'Antwort Nr. 2.')];
    const services = await openPath('/archive/2027', { now: '2026-12-26T12:00', cycles });
    await press('Als PDF exportieren');
    await press(/^Für .* freischalten$/);
    await advanceTime(1000);

    await press(/^Neunte Nacht/);
    expect(screen.getByText(getItem(getChapter(9).story.paragraphs, 0))).toBeOnTheScreen();
    await press('Zurück');
    await press('Als PDF exportieren');
    await advanceTime(1000);

    const markup = strFromU8(getItem(services.sharing.sharedFiles, 0).bytes);
    expect(markup.match(/Antwort Nr\. \d+\./g)).toEqual(['Antwort Nr. 1.', 'Antwort Nr. 2.']);
  });

  test('puts every answered night into the PDF', async () => {
    const answeredCycle = NIGHT_NUMBERS.reduce(
      (answered, night) => addAnswer(answered, night, `Antwort Nr. ${night}.`),
      cycle,
    );
    const { sharing } = await openPath('/archive/2027', {
      cycles: [answeredCycle],
      unlocked: true,
    });

    await press('Als PDF exportieren');
    await advanceTime(1000);

    const markup = strFromU8(getItem(sharing.sharedFiles, 0).bytes);
    expect(markup.match(/Antwort Nr\. \d+\./g)).toHaveLength(12);
  });
});

describe('twelve-night review', () => {
  test('says for each empty night that it has no entries', async () => {
    await openPath('/review?year=2026');

    expect(screen.getAllByText('Noch keine Einträge')).toHaveLength(11);
  });

  test('counts a night in which only the wish was released', async () => {
    const context = { now: new Date('2026-12-24T19:00'), unlocked: false };
    const sealed = createSealedCycle(2027, getFraction);

    await openPath('/review', {
      cycles: [releaseWish(sealed, { night: 1, mode: 'tear' }, context, getFraction)],
    });

    expect(screen.getByLabelText('1 Nacht')).toBeOnTheScreen();
  });

  test('shows the entries of the season, with and without a night', async () => {
    const entries = [
      createEntry('2026-12-20', 'Eintrag davor'),
      createEntry('2026-12-21', 'Eintrag ohne Nacht'),
      createEntry('2026-12-27', 'Eintrag mit Nacht', { night: 3 }),
    ];

    await openPath('/review', { entries });

    const rows = screen.getAllByTestId('entry-row');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Eintrag mit Nacht/);
  });
});

describe('night sheet', () => {
  test('of night 1 is free and shows the date, the sentence and the checkoffs', async () => {
    await openPath('/review', { cycles: [createFilledCycle(2027, 1, getFraction)] });

    await press('Nachtblatt');

    expect(screen.getByText(/24\. Dezember 2026/)).toBeOnTheScreen();
    expect(screen.getByText(`„${getChapter(1).archetype.sentence}“`)).toBeOnTheScreen();
    expect(screen.getByText('Ritual gemacht')).toBeOnTheScreen();
  });

  test('of night 2 closes and leads to the purchase', async () => {
    await openPath('/review', { cycles: [addAnswer(cycle, 2, 'Ja')] });
    await press('Nachtblatt');
    expect(screen.queryByRole('button', { name: 'Als PDF teilen' })).toBeNull();

    await press('Freischalten');

    expect(screen.queryByText(/Die Nachtblätter 2 bis 12/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Kauf wiederherstellen' })).toBeOnTheScreen();
  });

  test('is shared as a PDF', async () => {
    const cycles = [addAnswer(cycle, 2, 'Ja')];
    const { sharing } = await openPath('/review', { cycles, unlocked: true });

    await press('Nachtblatt');
    await press('Als PDF teilen');
    await advanceTime(1000);

    expect(strFromU8(getItem(sharing.sharedFiles, 0).bytes)).toContain(getFirstQuestion(2).text);
  });
});

describe('earlier answers', () => {
  test('are collapsed until the user asks for them', async () => {
    await openPath('/nights/1');
    expect(screen.queryByText('Alte Antwort')).toBeNull();

    await press('Vor einem Jahr');

    expect(screen.getByText('Alte Antwort')).toBeOnTheScreen();
  });

  test('name the distance after a skipped year', async () => {
    await openPath('/nights/1', { cycles: [cycle, addAnswer(createEmptyCycle(2025), 1, 'Alt')] });

    expect(screen.getByRole('button', { name: 'Vor 2 Jahren' })).toBeOnTheScreen();
  });

  test('are not offered in the first year', async () => {
    await openPath('/nights/1?year=2026');

    expect(screen.queryByRole('button', { name: /^Vor / })).toBeNull();
  });
});
