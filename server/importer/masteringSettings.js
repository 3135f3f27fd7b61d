/** These values are part of each clip's fingerprint, so changing one makes the next import redo every clip. */
export const MASTERING_SETTINGS = {
  sampleRate: 44100,
  bitrateKbps: 48,
  highPassHz: 40,
  targetLufs: -18,
  peakLimitDb: -2,
  // Measured after the gain to `targetLufs`, so quiet and loud recordings are trimmed alike.
  silenceThresholdDb: -45,
  marginMs: 50,
  fadeMs: 20,
};

export function convertToSamples(durationMs) {
  return Math.round((durationMs * MASTERING_SETTINGS.sampleRate) / 1000);
}

export function convertToAmplitude(decibels) {
  return 10 ** (decibels / 20);
}
