import type { FakeServices } from '../dev/services.fake';
import { createFakeStorage } from '../dev/storage.fake';
import { createStores, type StoreServices } from '../src/stores/createStores';

/** Everything that a restart would load, read from a copy of the storage. */
export async function readStores(services: StoreServices & Pick<FakeServices, 'storage'>) {
  const storage = createFakeStorage(new Map(services.storage.values));
  const stores = createStores({ ...services, storage });
  await stores.hydrate();
  await stores.cycles.getState().loadArchive();
  return {
    settings: stores.settings.getState().settings,
    cycles: stores.cycles.getState().cycles,
    entries: await stores.journal.getState().loadAll(),
    cardNotes: await stores.cardNotes.getState().loadAll(),
    board: await stores.board.getState().loadItems(),
  };
}
