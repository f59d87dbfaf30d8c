import { createFakeServices, type FakeServices } from '../dev/services.fake';
import { createSequence } from '../src/domain/arrays';
import { createTestEntry } from './createTestEntry';
import { readStores, renderApp } from './renderApp';

export const ENTRY_FIELD = 'Dein Eintrag';
const NOW = '2026-12-27T07:00';

export const openNewEntry = (path = '/journal/new') =>
  renderApp({ now: NOW, scenario: 'sealed', path });
export const readEntries = async (services: FakeServices) => (await readStores(services)).entries;

/** Opens an entry of 5 December. Another entry, in November, has a photo of its own. */
export function openStoredEntry(photoCount = 0, services = createFakeServices()) {
  const photos = createSequence(photoCount).map(services.photos.createSamplePhoto);
  const entries = [
    createTestEntry('2026-12-05', { id: 'edited', photos }),
    createTestEntry('2026-11-20', { photos: [services.photos.createSamplePhoto()] }),
  ];
  return renderApp({
    now: NOW,
    scenario: 'sealed',
    data: { entries },
    path: '/journal/2026-12-05/edited',
    services,
  });
}

export async function expectNoOrphanOrMissingFile(services: FakeServices, expectedCount: number) {
  const usedIds = (await readEntries(services)).flatMap(({ photos }) => photos.map(({ id }) => id));
  expect(usedIds).toHaveLength(expectedCount);
  expect(services.photos.getStoredIds().sort()).toEqual(usedIds.sort());
}
