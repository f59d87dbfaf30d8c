import type { Page } from 'playwright-core';
import { pressButton } from '../support/preview';
import type { Shot } from '../support/shot';

const filled = { scenario: 'reflection', now: '2027-01-12T19:00' } as const;
const empty = { ...filled, scenario: 'preparation' } as const;

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await pressButton(page, name);
}

function createShot(name: string, options: Shot['options'], ...buttonNames: string[]): Shot {
  return {
    name: `board-${name}`,
    route: '/board',
    options,
    prepare: (page) => pressButtons(page, ...buttonNames),
  };
}

export const SHOTS: Shot[] = [
  createShot('empty', empty),
  createShot('filled', filled),
  createShot('selected', filled, 'Wortkachel: Weite'),
  createShot('adjusting', filled, 'Wortkachel: Ans Meer', 'Anpassen', 'Größer', 'Größer'),
  createShot('word-dialog', filled, 'Wortkachel: Weite', 'Ändern'),
  createShot('undo', filled, 'Wortkachel: Weite', 'Löschen'),
  createShot('denied', { ...filled, photoPermission: 'denied' }, 'Foto', 'Aus deinen Fotos'),
  {
    ...createShot('long-word', empty),
    async prepare(page) {
      await pressButtons(page, 'Foto', 'Aus deinen Fotos', 'Fertig', 'Wort');
      await page
        .getByLabel('Dein Wort')
        .fill('Jeden Sonntagmorgen eine Stunde ohne Telefon spazieren gehen');
      await pressButton(page, 'Anheften');
    },
  },
];
