import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

const KEY_PREFIX = 'nityaGita.';

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.integer()), data: v.unknown() });

class NewerVersionError extends Error {}

function decodeValue(text, { version, schema, migrations = {} }) {
  const envelope = v.parse(envelopeSchema, JSON.parse(text));
  if (envelope.version > version) {
    throw new NewerVersionError(`Stored version ${envelope.version} is newer than version ${version}.`);
  }
  let { data } = envelope;
  for (let sourceVersion = envelope.version; sourceVersion < version; sourceVersion++) {
    data = migrations[sourceVersion](data);
  }
  return v.parse(schema, data);
}

/**
 * Creates the factory of stores that are kept in `storage`, an object with AsyncStorage's interface.
 * It uses no timers, so writes continue on a locked Android phone.
 */
export function createPersistence(storage) {
  // `kind` is one of readFailed, corrupt, newerVersion and writeFailed.
  const problems = createStore(() => ({ kindByName: {} }));
  // Maps the `flush` function of each store with an unsaved change to the store's name.
  const failedWrites = new Map();

  function reportProblem(name, kind) {
    problems.setState(({ kindByName }) => ({ kindByName: { ...kindByName, [name]: kind } }));
  }

  function dismissProblem(name) {
    const { [name]: dismissedKind, ...kindByName } = problems.getState().kindByName;
    if (dismissedKind) problems.setState({ kindByName });
  }

  /**
   * Returns a zustand store whose whole state is written after every change, once `load()` has succeeded.
   * `migrations[n]` converts data of version n to version n + 1. `name` groups the problems of several keys.
   */
  function createPersistedStore(definition) {
    const { name, key = name, version, defaultState } = definition;
    const storageKey = KEY_PREFIX + key;
    const store = createStore(() => defaultState);
    let isWritable = false;
    let savedState = defaultState;
    let pendingWrites = Promise.resolve(true);
    let loading;

    async function writeLatestState() {
      const state = store.getState();
      if (!isWritable) return false;
      try {
        if (state !== savedState) await storage.setItem(storageKey, JSON.stringify({ version, data: state }));
      } catch {
        failedWrites.set(flush, name);
        reportProblem(name, 'writeFailed');
        return false;
      }
      savedState = state;
      if (failedWrites.delete(flush) && ![...failedWrites.values()].includes(name)) dismissProblem(name);
      return true;
    }

    /** Resolves to true when the current state is in storage. */
    function flush() {
      pendingWrites = pendingWrites.then(writeLatestState);
      return pendingWrites;
    }

    async function moveToBackup(text) {
      await storage.setItem(`${storageKey}.backup.${Date.now()}`, text);
      await storage.removeItem(storageKey);
    }

    async function readState() {
      const text = await storage.getItem(storageKey);
      if (text === null) return { state: defaultState, outcome: 'absent' };
      try {
        return { state: decodeValue(text, definition), outcome: 'loaded' };
      } catch (error) {
        if (error instanceof NewerVersionError) throw error;
        await moveToBackup(text);
        reportProblem(name, 'corrupt');
        return { state: defaultState, outcome: 'corrupt' };
      }
    }

    async function loadState() {
      try {
        const { state, outcome } = await readState();
        savedState = state;
        store.setState(state, true);
        isWritable = true;
        store.subscribe(flush);
        return outcome;
      } catch (error) {
        // The stored value stays untouched, and the store works in memory until the next launch.
        const kind = error instanceof NewerVersionError ? 'newerVersion' : 'readFailed';
        reportProblem(name, kind);
        return kind;
      }
    }

    /** Reads once. Never rejects; resolves to loaded, absent, corrupt, newerVersion or readFailed. */
    function load() {
      loading ??= loadState();
      return loading;
    }

    return { ...store, load, flush };
  }

  function retryFailedWrites() {
    return Promise.all([...failedWrites.keys()].map((flush) => flush()));
  }

  return { createPersistedStore, problems, dismissProblem, retryFailedWrites };
}
