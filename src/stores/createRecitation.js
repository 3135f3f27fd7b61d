import { createAudioCache } from '../engine/audioCache/createAudioCache.js';
import { createChapterDownload } from '../engine/audioCache/createChapterDownload.js';
import { createPlayback } from '../engine/playback/createPlayback.js';
import { createAudioFilesStore } from './audioFilesStore.js';

/**
 * Wires playback, the audio cache and the chapter download. docs/playback.md describes the result.
 * `settings` and `position` must have loaded before `load` is called.
 */
export function createRecitation({
  audioPlayer,
  audioFiles,
  persistence,
  settings,
  position,
  onVersePlayed,
  getLockScreenMetadata,
}) {
  const cache = createAudioCache({ audioFiles, rows: createAudioFilesStore(persistence) });
  const chapterDownload = createChapterDownload({ cache, settings });
  const { restorePosition, refresh, ...playback } = createPlayback({
    audioPlayer,
    cache,
    settings,
    position,
    onVersePlayed,
    getLockScreenMetadata,
  });

  async function load() {
    // Not awaited: the first screen does not depend on it.
    audioPlayer.configure().catch((error) => console.warn('Cannot configure the audio player.', error));
    await cache.load();
    restorePosition();
  }

  async function clearAudio() {
    playback.stop();
    chapterDownload.cancel();
    await cache.deleteAllClips();
  }

  return {
    load,
    handleForeground: refresh,
    playback,
    audioCache: { state: cache.state, clearAudio },
    chapterDownload,
  };
}
