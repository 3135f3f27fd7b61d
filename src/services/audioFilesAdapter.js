// The library arrives as an argument, so tests and the benchmark run this adapter in Node over
// test/fakes/expoFileSystem.js. audioFiles.js passes the real one.

import { getClipUrl } from '../engine/audioCache/clips.js';

const MINIMUM_FREE_BYTES = 1_000_000;

/** The files of the audio directory. Every `path` is relative to it. */
export function createAudioFilesAdapter({ expoFileSystem: { Directory, File, Paths }, baseUrl }) {
  const getDirectory = () => new Directory(Paths.document, 'audio');
  const getFile = (path) => new File(getDirectory(), path);

  function deleteIfPresent(fileOrDirectory) {
    if (fileOrDirectory.exists) fileOrDirectory.delete();
  }

  return {
    // `info` returns the names in one native call; `list` would create a native object for each file.
    listFiles: async () => getDirectory().info().files ?? [],

    async downloadFile(clip, path, signal) {
      getDirectory().create({ idempotent: true });
      await File.downloadFileAsync(getClipUrl(baseUrl, clip), getFile(path), { idempotent: true, signal });
    },

    /** Resolves to a Uint8Array, or to null if the file does not exist. */
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },

    getFileSize: async (path) => getFile(path).size,
    getFileUri: async (path) => getFile(path).uri,
    // Synchronous, like the deletions, so that changes to one path happen in the order of the calls.
    moveFile: async (path, nextPath) => getFile(path).moveSync(getFile(nextPath), { overwrite: true }),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteAllFiles: async () => deleteIfPresent(getDirectory()),

    // The error of a failed download has no code for this, and on iOS its message is localized.
    isDiskFull: () => Paths.availableDiskSpace < MINIMUM_FREE_BYTES,
  };
}
