// A fake of the part of expo-file-system that the app uses, following its Swift and Kotlin source.
// createFakePhone (phone.js) is its only user.

const READ_MS = 1;

/**
 * `disk` outlives the app's process. `host` provides the platform, native timers, `isRunning()` and
 * `startRequest(url, { onHeaders, onComplete, onError })`, which returns a function that cancels it.
 */
export function createFakeExpoFileSystem(host, disk) {
  const getUsedBytes = () => [...disk.files.values()].reduce((total, content) => total + content.length, 0);
  const getFreeBytes = () => (disk.capacityBytes === Infinity ? 1e11 : disk.capacityBytes - getUsedBytes());

  class Path {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }

    /** The key in `disk`: the path below the document directory. */
    get key() {
      if (!host.isRunning()) throw new Error('The process has ended.');
      return this.uri.slice(disk.documentUri.length + 1);
    }
  }

  class Directory extends Path {
    get exists() {
      return disk.directories.has(this.key);
    }

    listKeys() {
      return [...disk.files.keys()].filter((key) => key.startsWith(`${this.key}/`));
    }

    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`Directory "${this.uri}" already exists.`);
      disk.directories.add(this.key);
    }

    info() {
      if (disk.isListingFailing) throw new Error(`Cannot list "${this.uri}".`);
      if (!this.exists) return { exists: false };
      return { exists: true, files: this.listKeys().map((key) => key.slice(this.key.length + 1)) };
    }

    delete() {
      if (!this.exists) throw new Error(`Directory "${this.uri}" does not exist.`);
      this.listKeys().forEach((key) => new File(disk.documentUri, key).delete());
      disk.directories.delete(this.key);
    }
  }

  class File extends Path {
    get exists() {
      return disk.files.has(this.key);
    }

    get size() {
      return disk.files.get(this.key)?.length ?? 0;
    }

    bytes() {
      const { key } = this;
      return new Promise((resolve, reject) => {
        host.setTimeout(() => {
          if (disk.files.has(key) && !disk.unreadableKeys.has(key)) resolve(disk.files.get(key));
          else reject(new Error(`Cannot read "${this.uri}".`));
        }, READ_MS);
      });
    }

    delete() {
      if (!this.exists || disk.undeletableKeys.has(this.key)) throw new Error(`Cannot delete "${this.uri}".`);
      disk.files.delete(this.key);
      disk.unreadableKeys.delete(this.key);
    }

    moveSync(destination, { overwrite = false } = {}) {
      if (!this.exists) throw new Error(`File "${this.uri}" does not exist.`);
      if (destination.exists && !overwrite) throw new Error(`File "${destination.uri}" already exists.`);
      if (destination.exists) destination.delete();
      disk.files.set(destination.key, disk.files.get(this.key));
      disk.files.delete(this.key);
    }

    static downloadFileAsync(url, destination, { signal } = {}) {
      const { key } = destination;
      const hasDirectory = () => disk.directories.has(key.slice(0, key.lastIndexOf('/')));

      return new Promise((resolve, reject) => {
        const cancelRequest = host.startRequest(url, {
          // Android streams into the destination, so a failure leaves a partial file there.
          onHeaders() {
            if (host.platform === 'android' && hasDirectory()) disk.files.set(key, new Uint8Array(100));
          },
          // Any 2xx status succeeds, and the caller does not learn which it was.
          onComplete({ status, body }) {
            if (status < 200 || status > 299) reject(new Error(`Response has status ${status}.`));
            else if (!hasDirectory()) reject(new Error('No such directory.'));
            else if (body.length > getFreeBytes()) reject(new Error('No space left on device.'));
            else resolve(disk.files.set(key, body) && destination);
          },
          onError: reject,
        });
        signal?.addEventListener('abort', cancelRequest);
      });
    }
  }

  const Paths = {
    get document() {
      return new Directory(disk.documentUri);
    },
    get availableDiskSpace() {
      return getFreeBytes();
    },
  };

  return { Directory, File, Paths };
}
