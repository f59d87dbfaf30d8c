import { parseKey } from '../../src/storage/keys';
import { createStores, type StoreServices } from '../../src/stores/createStores';
import type { Photo } from '../../src/types/photo';
import type { Settings } from '../../src/types/settings';
import { createFakeRandom } from '../random.fake';
import { type ScenarioData, type ScenarioName, SCENARIOS } from './scenarios';

/** Adds `data` and `settings` to what is stored, through the app's own stores. */
export async function seedStorage(
  services: StoreServices,
  data: ScenarioData,
  settings?: Partial<Settings>,
): Promise<void> {
  const stores = createStores(services);
  await stores.hydrate();
  if (settings) stores.settings.getState().updateSettings(settings);
  if (data.cycles) stores.cycles.getState().saveCycles(data.cycles);
  if (data.entries) await stores.journal.getState().saveRecords(data.entries);
  if (data.cardNotes) await stores.cardNotes.getState().saveRecords(data.cardNotes);
  if (data.board) stores.board.getState().saveItems(data.board);
  await stores.writeQueue.waitUntilSaved();
}

/** Replaces everything that the app has stored with the scenario. */
export async function loadScenario(
  name: ScenarioName,
  services: StoreServices,
  createPhoto: () => Photo,
): Promise<void> {
  const { storage, clock } = services;
  for (const key of await storage.getAllKeys()) {
    if (parseKey(key)) await storage.removeItem(key);
  }
  const random = createFakeRandom().getFraction;
  await seedStorage(services, SCENARIOS[name]({ now: clock.now(), random, createPhoto }));
}
