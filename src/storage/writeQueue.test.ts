import { createFakeStorage } from '../../dev/storage.fake';
import { createWriteQueue, type SaveState } from './writeQueue';

function setUpQueue(failingWriteCount = 0) {
  const storage = createFakeStorage();
  storage.failingWriteCount = failingWriteCount;
  const states: SaveState[] = [];
  const queue = createWriteQueue((state) => states.push(state));
  const enqueue = (key: string, value: string) =>
    queue.enqueue(key, () => storage.setItem(key, value));
  const listWrites = () => storage.writes.map(({ key, value }) => `${key}=${value}`);
  return { storage, states, queue, enqueue, listWrites };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('consecutive waiting writes of one key collapse into the last', async () => {
  const { queue, enqueue, listWrites } = setUpQueue();

  ['1', '2', '3'].forEach((value) => enqueue('a', value));
  await queue.waitUntilSaved();

  expect(listWrites()).toEqual(['a=1', 'a=3']);
});

test('a write never overtakes that of another key', async () => {
  const { queue, enqueue, listWrites } = setUpQueue();

  ['a', 'b', 'a', 'b'].forEach((key, index) => enqueue(key, String(index)));
  await queue.waitUntilSaved();

  expect(listWrites()).toEqual(['a=0', 'b=1', 'a=2', 'b=3']);
});

test('a failed write is retried before any later one', async () => {
  const { enqueue, listWrites } = setUpQueue(1);

  enqueue('a', '1');
  enqueue('b', '1');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listWrites()).toEqual(['a=1', 'b=1']);
});

test('the state stays failing until the retry succeeds', async () => {
  const { states, enqueue } = setUpQueue(2);

  enqueue('a', '1');
  await jest.advanceTimersByTimeAsync(0);
  enqueue('a', '2');
  await jest.runAllTimersAsync();

  expect(states).toEqual(['saving', 'failing', 'failing', 'saved']);
});

test('the retry delay doubles up to 30 seconds', async () => {
  const { enqueue, listWrites } = setUpQueue(7);
  const startMs = Date.now();

  enqueue('a', '1');
  await jest.runAllTimersAsync();

  expect(listWrites()).toEqual(['a=1']);
  expect(Date.now() - startMs).toBe((1 + 2 + 4 + 8 + 16 + 30 + 30) * 1000);
});

test('retryNow skips the delay', async () => {
  const { queue, enqueue, listWrites } = setUpQueue(1);
  enqueue('a', '1');
  await jest.advanceTimersByTimeAsync(0);

  queue.retryNow();
  await queue.waitUntilSaved();

  expect(listWrites()).toEqual(['a=1']);
});

test('waitUntilSaved does not resolve while a write fails', async () => {
  const { queue, enqueue } = setUpQueue(Infinity);
  const onSaved = jest.fn();

  enqueue('a', '1');
  void queue.waitUntilSaved().then(onSaved);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(onSaved).not.toHaveBeenCalled();
});

test('waitUntilSaved covers a write that a state listener enqueues', async () => {
  const onSaved = jest.fn();
  const queue = createWriteQueue((state) => {
    if (state !== 'saved') return;
    queue.enqueue('b', () => new Promise(() => undefined));
    void queue.waitUntilSaved().then(onSaved);
  });

  queue.enqueue('a', async () => undefined);
  await jest.advanceTimersByTimeAsync(0);

  expect(onSaved).not.toHaveBeenCalled();
});
