import assert from 'node:assert/strict';
import { dragSlip } from '../scripts/support/preview';
import { burnSlip, finishOnboarding, submitWishes } from '../scripts/support/seasonActions';
import { getChapter } from '../src/content/chapters';
import { getNightDate } from '../src/domain/season';
import { openApp, pressButton, testFlow, waitForText } from './support/flow';

const MISSED_NIGHT = 5;
const BURNED_NIGHT = 2;

async function sealWishes(page) {
  await pressButton(page, 'Wünsche schreiben');
  await submitWishes(page, (number) => `Geheimnis ${number}`);
  await pressButton(page, 'Versiegeln');
  await pressButton(page, 'Fertig');
}

async function tearSlip(page) {
  await dragSlip(page, 0.9);
  await page.mouse.up();
}

async function completeNight(page, night) {
  const date = getNightDate({ year: 2027, startDay: 24 }, night);
  await openApp(page, '/', { now: `${date}T18:05`, unlocked: '1' });
  await pressButton(page, 'Nacht beginnen');
  const { story, questions } = getChapter(night);
  await waitForText(page, story.title);
  await page.getByRole('checkbox', { name: 'Ritual gemacht' }).click();
  await page.getByRole('textbox', { name: questions[0].text }).fill(`Antwort der Nacht ${night}.`);
  await pressButton(page, 'Wunsch loslassen');
  await (night === BURNED_NIGHT ? burnSlip(page) : tearSlip(page));
  await pressButton(page, 'Fertig');
  await pressButton(page, 'Nacht abschließen');
  await waitForText(page, 'Nacht abgeschlossen');
}

async function catchUpMissedNight(page) {
  await openApp(page, '/', { now: '2027-01-06T12:00' });
  await pressButton(page, 'Wunsch der fünften Nacht loslassen');
  await pressButton(page, 'Zerreißen');
  await pressButton(page, 'Fertig');
  await waitForText(page, 'Zwölf sind losgelassen.');
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

testFlow("a night's link scrolls to its questions", async (page) => {
  await openApp(page, '/nights/1', { scenario: 'sealed', now: '2026-12-24T19:00' });

  await pressButton(page, 'Zu den Fragen');

  const field = page.getByRole('textbox', { name: getChapter(1).questions[0].text });
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().bottom < innerHeight / 2,
    await field.elementHandle(),
  );
});

testFlow('a whole season runs from onboarding to the thirteenth wish', async (page) => {
  await openApp(page, '/', { now: '2026-12-20T10:00' });
  await finishOnboarding(page);
  await sealWishes(page);
  assert.doesNotMatch(await readStorage(page), /Geheimnis/);

  for (let night = 1; night <= 12; night += 1) {
    if (night !== MISSED_NIGHT) await completeNight(page, night);
  }
  await catchUpMissedNight(page);

  await openApp(page, '/', { now: '2027-01-07T00:00' });
  await pressButton(page, 'Dreizehnten Wunsch öffnen');
  await waitForText(page, /^Geheimnis \d+$/);

  await openApp(page, '/review', { now: '2027-01-08T12:00' });
  await waitForText(page, 'Antwort der Nacht 1.');
});
