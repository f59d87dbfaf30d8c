import assert from 'node:assert/strict';
import { openApp, pressButton, testFlow, waitForText } from './support/flow';

testFlow('a thought on the daily card is an earlier thought on the next day', async (page) => {
  await openApp(page, '/cards', { scenario: 'preparation', now: '2027-03-14T08:00' });
  await pressButton(page, 'Tageskarte umdrehen');
  const question = await page.getByText(/\?$/).innerText();
  await page.getByLabel('Deine Gedanken').fill('Es roch nach Äpfeln.');
  await page.getByRole('radio', { name: 'Alle 64' }).click();
  await waitForText(page, 'Wurzeln');

  await openApp(page, '/cards', { now: '2027-03-15T08:00' });
  await page.getByRole('button', { name: 'Tageskarte umdrehen' }).waitFor();
  await page.getByRole('radio', { name: 'Alle 64' }).click();
  await page.getByRole('radio', { name: 'Beantwortet', exact: true }).click();
  await page.getByRole('button', { name: `beantwortet: ${question}` }).click();

  await waitForText(page, '14. März 2027');
  await waitForText(page, 'Es roch nach Äpfeln.');
  assert.equal(await page.getByLabel('Deine Gedanken').inputValue(), '');
});
