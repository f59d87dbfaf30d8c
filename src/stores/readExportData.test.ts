import { createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { createFakeServices } from '../../dev/services.fake';
import { createAnsweredCycle } from '../../test/exportSamples';
import { createStores } from './createStores';
import { readCompleteExportData, readExportCycle } from './readExportData';

async function createHydratedStores() {
  const services = createFakeServices();
  await seedStorage(services, { cycles: [createEmptyCycle(2027), createEmptyCycle(2026)] });
  const stores = createStores(services);
  await stores.hydrate();
  return stores;
}

test('a cycle includes the text that is still being typed', async () => {
  const stores = await createHydratedStores();
  const editedCycle = createAnsweredCycle({ 1: ['Gerade getippt'] });
  stores.pendingEdits.register(() => stores.cycles.getState().saveCycles([editedCycle]));

  expect(readExportCycle(stores, 2027)).toEqual(editedCycle);
});

test('the complete data includes the cycles that start-up does not load, oldest first', async () => {
  const { cycles } = await readCompleteExportData(await createHydratedStores());

  expect(cycles.map(({ year }) => year)).toEqual([2026, 2027]);
});
