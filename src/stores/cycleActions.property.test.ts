import fc from 'fast-check';
import { createDraftCycle } from '../../dev/scenarios/sampleCycles';
import { seedStorage } from '../../dev/scenarios/seedStorage';
import { createStoreServices, launchStores } from '../../test/storeHarness';
import { createSequence } from '../domain/arrays';
import { decodeWish } from '../domain/wishEncoding';
import { formatKey } from '../storage/keys';
import type { Cycle } from '../types/cycle';
import type { Stores } from './createStores';

const YEAR = 2027;

const nightArbitrary = fc.integer({ min: 0, max: 13 });

/** Minutes around an evening's 18:00, mostly within the season, and in either direction. */
const timeArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .tuple(fc.integer({ min: 22, max: 39 }), fc.constantFrom(-600, -1, 0, 1, 400))
      .map(([day, minute]) => new Date(YEAR - 1, 11, day, 18, minute).getTime()),
  },
  { weight: 1, arbitrary: fc.constant(new Date(YEAR, 9, 1).getTime()) },
);

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['setClock', 'setClock', 'setClock', 'release', 'release', 'release', 'release'] as const),
    ...(['seal', 'answer', 'checkOff', 'close', 'openThirteenth', 'setStartDay'] as const),
    ...(['startCycle', 'restart'] as const),
  ),
  night: nightArbitrary,
  timeMs: timeArbitrary,
  flag: fc.boolean(),
});

const runArbitrary = fc.record({
  startsSealed: fc.boolean(),
  unlocked: fc.boolean(),
  commands: fc.array(commandArbitrary, { minLength: 20, maxLength: 80, size: 'max' }),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** The stored cycle before and after one command. */
interface Transition {
  before: Cycle;
  after: Cycle;
  now: Date;
  /** Every value in storage. */
  storedText: string;
}

function applyAction(stores: Stores, { type, night, flag }: ValueOf<typeof commandArbitrary>) {
  const actions = stores.getCycleActions(YEAR);
  if (type === 'release') actions.releaseWish(night, flag ? 'tear' : 'burn');
  if (type === 'seal') actions.sealWishes();
  if (type === 'answer') actions.setAnswer(night, 'question', 'Antwort');
  if (type === 'checkOff') actions.setCheckoff(night, 'ritualDone', flag);
  if (type === 'close') actions.closeNight(night);
  if (type === 'openThirteenth') actions.openThirteenthWish();
  if (type === 'setStartDay') actions.setStartDay(flag ? 24 : 25);
  if (type === 'startCycle')
    stores.cycles.getState().startCycle({ startDay: 24, nightOneMonth: 'jan' });
}

async function recordTransitions({
  startsSealed,
  unlocked,
  commands,
}: ValueOf<typeof runArbitrary>) {
  const services = createStoreServices('2026-12-01T12:00');
  const { values } = services.storage;
  await seedStorage(services, { cycles: [createDraftCycle(YEAR, 13)] }, { unlocked });
  let stores = await launchStores(services);
  if (startsSealed) stores.getCycleActions(YEAR).sealWishes();
  await stores.writeQueue.waitUntilSaved();
  const readCycle = (): Cycle => JSON.parse(values.get(formatKey(`cycle/${YEAR}`)));

  const transitions: Transition[] = [];
  for (const command of commands) {
    const before = readCycle();
    if (command.type === 'setClock') services.clock.setNow(command.timeMs);
    if (command.type === 'restart') {
      stores = await launchStores(services);
      await stores.cycles.getState().loadArchive();
    }
    applyAction(stores, command);
    await stores.writeQueue.waitUntilSaved();
    transitions.push({
      before,
      after: readCycle(),
      now: services.clock.now(),
      storedText: [...values.values()].join(),
    });
  }
  return transitions;
}

/** Asserts that `holds` is true for every transition of every generated run. */
function assertInvariant(holds: (transition: Transition) => boolean) {
  return fc.assert(
    fc.asyncProperty(runArbitrary, async (run) => {
      expect(
        (await recordTransitions(run)).find((transition) => !holds(transition)),
      ).toBeUndefined();
    }),
    { seed: 2027, numRuns: 100 },
  );
}

const listReleasedNights = ({ wishes }: Cycle) =>
  wishes.status === 'sealed' ? wishes.releases.map(({ night }) => night) : [];

const listTouchedNights = (cycle: Cycle) => [
  ...listReleasedNights(cycle),
  ...Object.keys(cycle.nights).map(Number),
];

test('the generated runs reach releases in all twelve nights', async () => {
  const runs = fc.sample(runArbitrary, { seed: 2027, numRuns: 100 });
  const transitions = (await Promise.all(runs.map(recordTransitions))).flat();

  expect(new Set(transitions.flatMap(({ after }) => listReleasedNights(after)))).toEqual(
    new Set(createSequence(12)),
  );
});

test('a night never has two releases', () =>
  assertInvariant(({ after }) => {
    const nights = listReleasedNights(after);
    return new Set(nights).size === nights.length;
  }));

test('no action is ever undone', () =>
  assertInvariant(({ before, after }) =>
    listTouchedNights(before).every((night) => listTouchedNights(after).includes(night)),
  ));

test('the thirteenth wish is never released', () =>
  assertInvariant(({ before: { wishes: before }, after: { wishes: after } }) => {
    if (before.status !== 'sealed') return true;
    return (
      after.status === 'sealed' &&
      after.thirteenth.encodedText === before.thirteenth.encodedText &&
      decodeWish(after.thirteenth.encodedText).startsWith('Testwunsch') &&
      !after.unreleased.includes(after.thirteenth.encodedText) &&
      after.unreleased.length + after.releases.length === 12
    );
  }));

test('the first action of a night never comes before its opening', () =>
  assertInvariant(({ before, after, now }) =>
    listTouchedNights(after)
      .filter((night) => !listTouchedNights(before).includes(night))
      .every((night) => now >= new Date(YEAR - 1, 11, after.startDay + night - 1, 18)),
  ));

test('storage never holds the text of a sealed wish', () =>
  assertInvariant(
    ({ after, storedText }) =>
      after.wishes.status === 'draft' || !storedText.includes('Testwunsch'),
  ));
