import { isDeepStrictEqual } from 'node:util';
import { readStores } from '../../test/readStores';
import { createSampleHistory, type HistoryStep } from '../../test/sampleHistory';
import { createStoreServices, flushPromises, launchStores } from '../../test/storeHarness';

type Values = Map<string, string>;
type State = Awaited<ReturnType<typeof readStores>>;

/** `interrupt`: the write takes effect and never returns. `reject`: it fails once, without effect. */
interface Fault {
  type: 'interrupt' | 'reject';
  writeIndex: number;
}

interface RecordedStep {
  step: HistoryStep;
  valuesBefore: Values;
  valuesAfter: Values;
  stateBefore: State;
  stateAfter: State;
  writeCount: number;
}

/** Launches the app on a copy of `values`, and runs `step` until it is stored or meets `fault`. */
async function runStep(step: HistoryStep, values: Values, fault?: Fault) {
  const services = createStoreServices(step.time, new Map(values));
  // A constant fraction lets a repeated step draw the same wish.
  services.random.getFraction = () => 0.5;
  const { storage } = services;
  let attemptCount = 0;

  async function attemptWrite(write: () => Promise<void>) {
    const isFaulty = attemptCount === fault?.writeIndex;
    attemptCount += 1;
    if (isFaulty && fault.type === 'reject') throw new Error('database or disk is full');
    await write();
    if (isFaulty) await new Promise(() => undefined);
  }

  const stores = await launchStores({
    ...services,
    storage: {
      ...storage,
      setItem: (key, value) => attemptWrite(() => storage.setItem(key, value)),
      removeItem: (key) => attemptWrite(() => storage.removeItem(key)),
    },
  });
  void step.run(stores);
  await flushPromises();
  return { services, stores };
}

const readState = (step: HistoryStep, values: Values) =>
  readStores(createStoreServices(step.time, values));

async function recordHistory() {
  const recordedSteps: RecordedStep[] = [];
  for (const step of await createSampleHistory()) {
    const previous = recordedSteps.at(-1);
    const valuesBefore = previous?.valuesAfter ?? new Map();
    const { storage } = (await runStep(step, valuesBefore)).services;
    recordedSteps.push({
      step,
      valuesBefore,
      valuesAfter: storage.values,
      stateBefore: previous?.stateAfter ?? (await readState(step, valuesBefore)),
      stateAfter: await readState(step, storage.values),
      writeCount: storage.writes.length,
    });
  }
  return recordedSteps;
}

/** Each record that is saved as a whole, under a name of its own. */
function listRecords({ settings, board, cycles, entries, cardNotes }: State): [string, unknown][] {
  return [
    ['settings', settings],
    ['board', board],
    ...cycles.map((cycle) => [`cycle ${cycle.year}`, cycle]),
    ...[...entries, ...cardNotes].map((record) => [record.id, record]),
  ];
}

/** Every record must be as before the step, which was confirmed, or as after it. */
function listInvalidRecords(state: State, { stateBefore, stateAfter }: RecordedStep) {
  const [actual, before, after] = [state, stateBefore, stateAfter].map(
    (source) => new Map(listRecords(source)),
  );
  return [...new Set([...actual.keys(), ...before.keys(), ...after.keys()])].filter((name) =>
    [before, after].every((expected) => !isDeepStrictEqual(actual.get(name), expected.get(name))),
  );
}

function listViolations(
  state: State,
  recorded: RecordedStep,
  services: ReturnType<typeof createStoreServices>,
) {
  const names = listRecords(state).map(([name]) => name);
  const photoIds = state.entries.flatMap(({ photos }) => photos.map(({ id }) => id));
  const storedText = [...services.storage.values.values()].join();
  const invariants = {
    'each record exists once': new Set(names).size === names.length,
    'only the newest cycle is current': state.cycles
      .slice(1)
      .every(({ archivedAt }) => archivedAt !== null),
    'no entry names a deleted photo': photoIds.every(
      (id) => !services.photos.removedPhotoIds.includes(id),
    ),
    'no sealed text is readable': state.cycles.every(
      ({ year, wishes }) => wishes.status === 'draft' || !storedText.includes(`Geheim ${year}`),
    ),
  };
  return [
    ...listInvalidRecords(state, recorded),
    ...Object.entries(invariants).flatMap(([name, holds]) => (holds ? [] : name)),
  ];
}

let history: RecordedStep[];
let writePoints: (RecordedStep & { writeIndex: number; label: string })[];

beforeAll(async () => {
  // No retry timer fires, so a rejected write stays pending until a test retries it.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  history = await recordHistory();
  writePoints = history.flatMap((recorded) =>
    Array.from({ length: recorded.writeCount }, (_, writeIndex) => ({
      ...recorded,
      writeIndex,
      label: `${recorded.step.label}, write ${writeIndex}`,
    })),
  );
});

test('every step of the history writes', () => {
  expect(
    history.filter(({ writeCount }) => writeCount === 0).map(({ step }) => step.label),
  ).toEqual([]);
});

test('the three faults at every write make at least 1,000 fault points', () => {
  expect(3 * writePoints.length).toBeGreaterThanOrEqual(1000);
});

test.each([
  ['an interrupted write', 'interrupt'],
  ['a rejected write whose retry is pending', 'reject'],
] as const)(
  'a restart after %s keeps every confirmed save and every invariant',
  async (_, type) => {
    for (const point of writePoints) {
      const { step, valuesBefore, writeIndex, label } = point;
      const { services } = await runStep(step, valuesBefore, { type, writeIndex });

      const violations = listViolations(await readStores(services), point, services);

      expect({ label, violations }).toEqual({ label, violations: [] });
    }
  },
);

test('the retry of a rejected write ends in the same stored values', async () => {
  for (const { step, valuesBefore, valuesAfter, writeIndex, label } of writePoints) {
    const { services, stores } = await runStep(step, valuesBefore, { type: 'reject', writeIndex });

    stores.writeQueue.retryNow();
    await flushPromises();

    expect({ label, isEqual: isDeepStrictEqual(services.storage.values, valuesAfter) }).toEqual({
      label,
      isEqual: true,
    });
  }
});

test('repeating a step that was interrupted between two writes gives its full result', async () => {
  const innerPoints = writePoints.filter(
    ({ writeIndex, writeCount }) => writeIndex < writeCount - 1,
  );
  for (const { step, valuesBefore, stateAfter, writeIndex, label } of innerPoints) {
    const interrupted = await runStep(step, valuesBefore, { type: 'interrupt', writeIndex });

    const { services } = await runStep(step, interrupted.services.storage.values);

    expect({ label, ...(await readStores(services)) }).toEqual({ label, ...stateAfter });
  }
});
