import { convertToSamples } from '../../../server/importer/masteringSettings.js';
import { trimSilence } from '../../../server/importer/trimSilence.js';

const SOUND = 0.25;
const DRONE = 0.001;

/** Each segment is `[level, durationMs]`. */
function createSamples(...segments) {
  return Float32Array.from(
    segments.flatMap(([level, durationMs]) => Array(convertToSamples(durationMs)).fill(level)),
  );
}

function countSoundSamples(samples) {
  return samples.filter((sample) => sample === SOUND).length;
}

test('leaves between 50 and 80 ms at each edge, whatever the length of the speech', () => {
  for (let speechMs = 500; speechMs < 560; speechMs += 1) {
    const trimmed = trimSilence(createSamples([DRONE, 309], [SOUND, speechMs], [DRONE, 300]), 0);

    const margins = [trimmed.indexOf(SOUND), trimmed.length - 1 - trimmed.lastIndexOf(SOUND)];
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(convertToSamples(50));
    expect(Math.max(...margins)).toBeLessThanOrEqual(convertToSamples(80));
  }
});

test('adds a margin to a recording that has none', () => {
  const trimmed = trimSilence(createSamples([SOUND, 500]), 0);

  expect(trimmed.indexOf(SOUND)).toBeGreaterThanOrEqual(convertToSamples(50));
});

test('keeps a pause inside the verse', () => {
  const trimmed = trimSilence(createSamples([SOUND, 500], [0, 2000], [SOUND, 500]), 0);

  expect(trimmed.lastIndexOf(SOUND) - trimmed.indexOf(SOUND) + 1).toBe(convertToSamples(3000));
});

test('keeps the release of a final consonant', () => {
  const trimmed = trimSilence(createSamples([SOUND, 500], [0, 120], [SOUND, 20], [0, 1000]), 0);

  expect(countSoundSamples(trimmed)).toBe(convertToSamples(520));
});

test('drops a click in the leading silence', () => {
  const trimmed = trimSilence(createSamples([SOUND, 20], [0, 1000], [SOUND, 500]), 0);

  expect(countSoundSamples(trimmed)).toBe(convertToSamples(500));
});

test('judges silence at the level after the gain', () => {
  const samples = createSamples([0.004, 500]);

  expect(trimSilence(samples, 0)).toBeNull();
  expect(trimSilence(samples, 12).length).toBeGreaterThan(samples.length);
});
