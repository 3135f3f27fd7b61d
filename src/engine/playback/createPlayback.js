import { createCoalescedTask } from '../audioCache/createCoalescedTask.js';
import { createPlaybackController } from './createPlaybackController.js';
import { createPlaybackStores } from './createPlaybackStores.js';
import { createQueuedClip, getNeighborClip } from './planClips.js';

/** The playback commands, and the stores that show their result. */
export function createPlayback({ audioPlayer, cache, settings, position, ...callbacks }) {
  const scheduleRefresh = createCoalescedTask(refresh);
  const controller = createPlaybackController({
    audioPlayer,
    cache,
    settings,
    onPlayerChange: scheduleRefresh,
    ...callbacks,
  });
  const { state, progress, publishSnapshot } = createPlaybackStores(position);
  const getVoice = () => settings.getState().voice;

  /** Runs `command` against the player's present state, and then reconciles. */
  function runCommand(command) {
    try {
      controller.followPlayer();
      command(controller.getSnapshot());
      controller.reconcile();
    } catch (error) {
      // A native call failed. Resuming starts a new playlist.
      console.warn('A playback command failed.', error);
      controller.releasePlaylist();
    }
    publishSnapshot(controller.getSnapshot());
  }

  function refresh() {
    runCommand(() => {});
  }

  function getStoredOffsetMs(verseId) {
    const stored = position.getState();
    return stored.verseId === verseId && stored.voice === getVoice() ? stored.offsetMs : 0;
  }

  function restorePosition() {
    const { verseId, mood, offsetMs } = position.getState();
    if (offsetMs === 0) return;
    controller.selectClip(createQueuedClip({ verseId, mood, voice: getVoice() }), getStoredOffsetMs(verseId));
    publishSnapshot(controller.getSnapshot(), { isRestored: true });
  }

  function play({ clip, offsetMs }, { verseId, mood }) {
    const target = createQueuedClip({ verseId, mood, voice: getVoice() });
    // The stored offset trails the clip that is playing by up to five seconds.
    const isCurrent = clip?.verseId === verseId && clip.voice === target.voice;
    controller.selectClip(target, isCurrent ? offsetMs : getStoredOffsetMs(verseId));
    controller.play();
  }

  function resume({ clip, offsetMs, hasPlaylist }) {
    if (!clip) return;
    if (!hasPlaylist) controller.selectClip(clip, offsetMs);
    controller.play();
  }

  function skip({ clip }, distance) {
    const target = clip && getNeighborClip(clip, distance, getVoice());
    if (target) controller.selectClip(target, 0);
    else if (clip && distance < 0) controller.seekTo(0);
  }

  function seekTo(snapshot, offsetMs) {
    const { clip, durationMs } = snapshot;
    if (!clip || durationMs === 0 || Number.isNaN(offsetMs)) return;
    if (offsetMs < durationMs) controller.seekTo(Math.max(0, Math.round(offsetMs)));
    else if (getNeighborClip(clip, 1, clip.voice)) skip(snapshot, 1);
    else controller.endQueue();
  }

  cache.addListener(refresh);
  settings.subscribe(scheduleRefresh);

  return {
    state,
    progress,
    refresh,
    restorePosition,
    play: (target) => runCommand((snapshot) => play(snapshot, target)),
    pause: () => runCommand(controller.pause),
    resume: () => runCommand(resume),
    seekTo: (offsetMs) => runCommand((snapshot) => seekTo(snapshot, offsetMs)),
    seekBy: (deltaMs) => runCommand((snapshot) => seekTo(snapshot, snapshot.offsetMs + deltaMs)),
    skipToNext: () => runCommand((snapshot) => skip(snapshot, 1)),
    skipToPrevious: () => runCommand((snapshot) => skip(snapshot, -1)),
    stop: () => runCommand(controller.stop),
    dismissNotice: () => runCommand(controller.dismissNotice),
  };
}
