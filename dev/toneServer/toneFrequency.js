import { VERSE_IDS } from '../../src/data/verseIds.js';

const BASE_FREQUENCY_HZ = { male: 180, female: 540 };
const FREQUENCY_STEP_HZ = 0.5;
// 701 is prime, so any stride visits each step once. This one puts consecutive verses audibly apart.
const STEP_STRIDE = 97;

/**
 * Returns the pitch in Hz of a verse's tone. Any two tones differ by at least 0.5 Hz, and those of
 * consecutive verses by at least 48 Hz. Every male tone is below every female one.
 */
export function getToneFrequency(voice, verseId) {
  const stepIndex = (VERSE_IDS.indexOf(verseId) * STEP_STRIDE) % VERSE_IDS.length;
  return BASE_FREQUENCY_HZ[voice] + stepIndex * FREQUENCY_STEP_HZ;
}
