import { clear, createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import { getClipUrl } from '../../src/engine/audioCache/clips.js';

/** The interface of src/services/audioFilesAdapter.js over IndexedDB, with one Blob for each path. */
export function createBrowserAudioFiles({ baseUrl }) {
  const store = createStore('nityaGita.audio', 'files');
  const objectUrlByPath = new Map();

  function revokeObjectUrl(path) {
    if (objectUrlByPath.has(path)) URL.revokeObjectURL(objectUrlByPath.get(path));
    objectUrlByPath.delete(path);
  }

  return {
    listFiles: () => keys(store),

    async downloadFile(clip, path, signal) {
      const response = await fetch(getClipUrl(baseUrl, clip), { signal });
      if (!response.ok) throw new Error(`${response.url} answered with status ${response.status}.`);
      await set(path, await response.blob(), store);
    },

    async readFile(path) {
      const blob = await get(path, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    getFileSize: async (path) => (await get(path, store)).size,

    async getFileUri(path) {
      const blob = await get(path, store);
      if (!objectUrlByPath.has(path)) objectUrlByPath.set(path, URL.createObjectURL(blob));
      return objectUrlByPath.get(path);
    },

    // One transaction, so that it is atomic like a rename.
    moveFile(path, nextPath) {
      revokeObjectUrl(nextPath);
      return store('readwrite', (files) => {
        files.get(path).onsuccess = ({ target }) => {
          if (target.result) files.put(target.result, nextPath);
          files.delete(path);
        };
        return promisifyRequest(files.transaction);
      });
    },

    deleteFile(path) {
      revokeObjectUrl(path);
      return del(path, store);
    },

    deleteAllFiles() {
      [...objectUrlByPath.keys()].forEach(revokeObjectUrl);
      return clear(store);
    },

    isDiskFull: (error) => error?.name === 'QuotaExceededError',
  };
}
