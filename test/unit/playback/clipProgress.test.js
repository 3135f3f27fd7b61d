import {
  countPlayedEntries,
  createClipProgress,
  recordOffset,
} from '../../../src/engine/playback/clipProgress.js';

const ENTRIES = [{ durationMs: 10_000 }, { durationMs: 10_000 }, { durationMs: 10_000 }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPlayingProgress(offsetMs) {
  return createClipProgress({ durationMs: 10_000, offsetMs, isPlaying: true });
}

test('counts every entry that ended while JavaScript was not running', () => {
  const progress = createPlayingProgress(9000);

  jest.advanceTimersByTime(23_000);

  expect(countPlayedEntries(progress, ENTRIES, 2000)).toBe(3);
});

test('counts only the entries for which there was time', () => {
  const progress = createPlayingProgress(9000);

  jest.advanceTimersByTime(15_000);

  expect(countPlayedEntries(progress, ENTRIES, 2000)).toBe(2);
});

test('does not credit an entry with the time spent in the one after it', () => {
  const progress = createPlayingProgress(5000);

  jest.advanceTimersByTime(6000);

  expect(countPlayedEntries(progress, ENTRIES.slice(0, 1), 5900)).toBe(0);
});

test('does not count a forward seek as time played', () => {
  const progress = createPlayingProgress(0);

  jest.advanceTimersByTime(250);

  expect(recordOffset(progress, { offsetMs: 8000, isPlaying: true }).playedMs).toBe(250);
});
