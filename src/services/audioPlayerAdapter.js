// The library arrives as an argument, so tests and the benchmark run this adapter in Node over
// test/fakes/expoAudio.js. audioPlayer.js passes the real one.

const STATUS_INTERVAL_MS = 250;

const AUDIO_MODE = {
  shouldPlayInBackground: true,
  playsInSilentMode: true,
  // 'doNotMix' takes only transient audio focus on Android, so another app's music resumes at each pause.
  interruptionMode: 'doNotMixPersistent',
};

// These replace the ±10 s buttons, and headphones need them.
const LOCK_SCREEN_OPTIONS = { showNextTrack: true, showPreviousTrack: true };

// Media3 error codes: 3xxx is a malformed container, 4003 a failed decode and 2005 a missing file. Other
// codes, such as a failed audio output, say nothing about the file.
function isFileFault({ code }) {
  return (code >= 3000 && code < 4000) || code === 4003 || code === 2005;
}

function convertToMs(seconds) {
  return Number.isFinite(seconds) ? Math.round(seconds * 1000) : 0;
}

export function createAudioPlayerAdapter({ expoAudio, loadArtworkUrl }) {
  let artworkUrl;

  async function configure() {
    await expoAudio.setAudioModeAsync(AUDIO_MODE);
    artworkUrl = await loadArtworkUrl();
  }

  /**
   * Creates an empty playlist and shows it on the lock screen. Until `release`, `onEvent` receives
   * `{ finishedIndex, error }` for each native status event; both are null on most.
   */
  function createPlaylist(metadata, onEvent) {
    const playlist = expoAudio.createAudioPlaylist({ updateInterval: STATUS_INTERVAL_MS });
    const subscription = playlist.addListener('playlistStatusUpdate', (status) =>
      onEvent({
        // Android also reports an empty playlist as finished.
        finishedIndex: status.didJustFinish && status.trackCount > 0 ? status.currentIndex : null,
        error: status.error ? { isFileFault: isFileFault(status.error) } : null,
      }),
    );
    // Without this, Android stops background audio after about three minutes.
    playlist.setActiveForLockScreen(true, { ...metadata, artworkUrl }, LOCK_SCREEN_OPTIONS);

    function getStatus() {
      const { currentIndex, currentTime, duration, playing, isBuffering, isLoaded } = playlist.currentStatus;
      return {
        index: currentIndex,
        offsetMs: convertToMs(currentTime),
        durationMs: convertToMs(duration),
        isPlaying: playing,
        isBuffering,
        isLoaded,
      };
    }

    // `destroy` only leaves the lock screen; the sound stops with `pause` and the memory goes with `release`.
    function release() {
      subscription.remove();
      playlist.pause();
      playlist.destroy();
      playlist.release();
    }

    return {
      getStatus,
      release,
      play: () => playlist.play(),
      pause: () => playlist.pause(),
      append: (uri) => playlist.add({ uri }),
      remove: (index) => playlist.remove(index),
      skipTo: (index) => playlist.skipTo(index),
      seekTo: async (offsetMs) => playlist.seekTo(offsetMs / 1000),
      setMetadata: (nextMetadata) => playlist.updateLockScreenMetadata({ ...nextMetadata, artworkUrl }),
    };
  }

  return { configure, createPlaylist };
}
