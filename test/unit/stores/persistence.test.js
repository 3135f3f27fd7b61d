import * as v from 'valibot';
import { createPersistence } from '../../../src/stores/persistence.js';
import { createMemoryStorage } from '../../fakes/memoryStorage.js';

const KEY = 'nityaGita.counter';
const encode = (version, data) => JSON.stringify({ version, data });

function createCounter(storedText, definition) {
  const storage = createMemoryStorage(storedText === undefined ? {} : { [KEY]: storedText });
  const persistence = createPersistence(storage);
  const store = persistence.createPersistedStore({
    name: 'counter',
    version: 1,
    schema: v.object({ count: v.number() }),
    defaultState: { count: 0 },
    ...definition,
  });

  async function saveCount(count) {
    store.setState({ count });
    await store.flush();
  }

  return {
    storage,
    persistence,
    store,
    saveCount,
    getProblem: () => persistence.problems.getState().kindByName.counter,
  };
}

test('loads the stored value', async () => {
  const { store } = createCounter(encode(1, { count: 7 }));

  await store.load();

  expect(store.getState()).toEqual({ count: 7 });
});

test('writes a change with its format version', async () => {
  const { store, storage, saveCount } = createCounter();
  await store.load();

  await saveCount(3);

  expect(storage.entries.get(KEY)).toBe(encode(1, { count: 3 }));
});

test('writes nothing before the load has finished', async () => {
  const { storage, saveCount } = createCounter(encode(1, { count: 7 }));

  await saveCount(1);

  expect(storage.entries.get(KEY)).toBe(encode(1, { count: 7 }));
});

test('coalesces a burst of changes into one write', async () => {
  const { store, storage } = createCounter();
  await store.load();
  const setItem = jest.spyOn(storage, 'setItem');

  [1, 2, 3].forEach((count) => store.setState({ count }));
  await store.flush();

  expect(setItem.mock.calls).toEqual([[KEY, encode(1, { count: 3 })]]);
});

test('applies each migration in order', async () => {
  const migrations = { 1: ({ text }) => ({ value: Number(text) }), 2: ({ value }) => ({ count: value }) };
  const { store } = createCounter(encode(1, { text: '7' }), { version: 3, migrations });

  await store.load();

  expect(store.getState()).toEqual({ count: 7 });
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an empty string', ''],
  ['a value without a version', '{"count":7}'],
  ['a value that fails the schema', encode(1, { count: 'seven' })],
])('%s', (description, storedText) => {
  test('is kept under a backup key', async () => {
    const { store, storage } = createCounter(storedText);

    await store.load();

    expect([...storage.entries]).toEqual([
      [expect.stringMatching(/^nityaGita\.counter\.backup\./), storedText],
    ]);
  });

  test('is reported as corrupt', async () => {
    const { store, getProblem } = createCounter(storedText);

    await store.load();

    expect(getProblem()).toBe('corrupt');
  });
});

test('leaves a corrupt value in place when its backup cannot be written', async () => {
  const { store, storage, saveCount } = createCounter('{');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));

  await store.load();
  await saveCount(1);

  expect(storage.entries.get(KEY)).toBe('{');
});

test('leaves a value of a newer version untouched', async () => {
  const { store, storage, saveCount, getProblem } = createCounter(encode(2, { total: 7 }));

  await store.load();
  await saveCount(1);

  expect([...storage.entries]).toEqual([[KEY, encode(2, { total: 7 })]]);
  expect(getProblem()).toBe('newerVersion');
});

test('does not overwrite a value whose read failed', async () => {
  const { store, storage, saveCount, getProblem } = createCounter(encode(1, { count: 7 }));
  storage.failingReadKeys.add(KEY);

  await store.load();
  await saveCount(1);

  expect(storage.entries.get(KEY)).toBe(encode(1, { count: 7 }));
  expect(getProblem()).toBe('readFailed');
});

test('reports a failed write', async () => {
  const { store, storage, saveCount, getProblem } = createCounter();
  await store.load();
  storage.failingWriteKeys.add(KEY);

  await saveCount(1);

  expect(getProblem()).toBe('writeFailed');
});

test('completes a failed write on retry', async () => {
  const { store, storage, persistence, saveCount, getProblem } = createCounter();
  await store.load();
  storage.failingWriteKeys.add(KEY);
  await saveCount(1);
  storage.failingWriteKeys.clear();

  await persistence.retryFailedWrites();

  expect(storage.entries.get(KEY)).toBe(encode(1, { count: 1 }));
  expect(getProblem()).toBeUndefined();
});

test('keeps reporting a failed write while another key of the same name succeeds', async () => {
  const { store, storage, persistence, saveCount, getProblem } = createCounter();
  const sibling = persistence.createPersistedStore({
    name: 'counter',
    key: 'sibling',
    version: 1,
    defaultState: {},
  });
  await Promise.all([store.load(), sibling.load()]);
  storage.failingWriteKeys.add(KEY).add('nityaGita.sibling');
  sibling.setState({ count: 1 });
  await saveCount(1);
  storage.failingWriteKeys.delete('nityaGita.sibling');

  await persistence.retryFailedWrites();

  expect(getProblem()).toBe('writeFailed');
});
