import { getToneFrequency } from '../../../dev/toneServer/toneFrequency.js';
import { VERSE_IDS } from '../../../src/data/verseIds.js';
import { VOICES } from '../../../src/data/voices.js';

// Runs in the page. It records each time an audio element starts to sound, with the bytes that it plays.
function recordSounds() {
  const sounds = [];
  const observedElements = new WeakSet();
  const { play } = HTMLMediaElement.prototype;

  HTMLMediaElement.prototype.play = function playAndObserve() {
    if (!observedElements.has(this)) {
      observedElements.add(this);
      let sound = {};
      this.addEventListener('playing', () => {
        const content = fetch(this.src).then((response) => response.arrayBuffer());
        sound = { startedAt: performance.now(), endedAt: null, offsetMs: this.currentTime * 1000, content };
        sounds.push(sound);
      });
      this.addEventListener('ended', () => Object.assign(sound, { endedAt: performance.now() }));
    }
    return play.call(this);
  };

  // Counts the rising zero crossings in the middle of the clip, clear of its fades.
  async function measureFrequency(content) {
    const buffer = await new OfflineAudioContext(1, 1, 44100).decodeAudioData(await content);
    const samples = buffer.getChannelData(0);
    const crossings = [];
    for (let index = Math.floor(samples.length * 0.2); index < samples.length * 0.8; index++) {
      if (samples[index] < 0 && samples[index + 1] >= 0) crossings.push(index);
    }
    return ((crossings.length - 1) * buffer.sampleRate) / (crossings.at(-1) - crossings[0]);
  }

  window.readSounds = () =>
    Promise.all(
      sounds.map(async (sound) => {
        sound.frequency ??= measureFrequency(sound.content);
        const { startedAt, endedAt, offsetMs } = sound;
        return { startedAt, endedAt, offsetMs, frequency: await sound.frequency };
      }),
    );
}

const TONES = VOICES.flatMap((voice) =>
  VERSE_IDS.map((verseId) => ({ voice, verseId, toneFrequency: getToneFrequency(voice, verseId) })),
);

export function installAudioProbe(page) {
  return page.addInitScript(recordSounds);
}

/**
 * Returns what has sounded since the page loaded, as `{ verseId, voice, frequency, offsetMs, startedAt, endedAt }`.
 * The verse and voice are identified from the pitch of the decoded audio, not from the app's state.
 */
export async function listSounds(page) {
  const sounds = await page.evaluate(() => window.readSounds());
  return sounds.map((sound) => {
    const { verseId, voice } =
      TONES.find((tone) => Math.abs(tone.toneFrequency - sound.frequency) < 0.25) ?? {};
    return { ...sound, verseId, voice };
  });
}

export async function listSoundedVerseIds(page) {
  const verseIds = (await listSounds(page)).map((sound) => sound.verseId);
  return verseIds.filter((verseId, index) => verseId !== verseIds[index - 1]);
}
