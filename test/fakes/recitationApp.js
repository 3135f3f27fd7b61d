import { inspectMp3 } from '../../src/engine/audioCache/mp3.js';
import { createAudioFilesStore } from '../../src/stores/audioFilesStore.js';
import { createRecitation } from '../../src/stores/createRecitation.js';
import { createPersistence } from '../../src/stores/persistence.js';
import { createPositionStore } from '../../src/stores/positionStore.js';
import { createSettingsStore } from '../../src/stores/settingsStore.js';

/** Launches recitation and the stores that it needs, without screens, on a fake `phone` and `storage`. */
export async function launchRecitation({ phone, storage }) {
  const persistence = createPersistence(storage);
  const settings = createSettingsStore(persistence, 'en');
  const position = createPositionStore(persistence);
  const playedVerseIds = [];
  const recitation = createRecitation({
    ...phone.launchApp(),
    persistence,
    settings,
    position,
    onVersePlayed: (verseId) => playedVerseIds.push(verseId),
    getLockScreenMetadata: ({ verseId, mood, voice }) => ({
      title: verseId,
      artist: voice,
      albumTitle: `${mood ?? 'chapters'} (${settings.getState().language})`,
    }),
  });
  await Promise.all([settings.load(), position.load()]);
  await recitation.load();
  return { ...recitation, persistence, settings, position, playedVerseIds };
}

/** Gives each of `clips` its file and its row, for the next launch to find. */
export async function seedCachedClips({ phone, storage }, clips) {
  const rows = createAudioFilesStore(createPersistence(storage));
  await rows.load();
  phone.disk.directories.add('audio');
  for (const clip of clips) {
    const body = phone.getClipBody(clip);
    phone.disk.files.set(phone.getFileKey(clip), body);
    rows.saveRow(clip, { bytes: body.length, ...inspectMp3(body) });
  }
  await rows.flush();
}
