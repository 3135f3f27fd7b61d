import { getBlockIndex, parseClipPath } from './clips.js';

async function restoreRow({ audioFiles, rows }, path) {
  const bytes = await audioFiles.getFileSize(path);
  // The duration is filled in when the file is next checked.
  rows.saveRow(parseClipPath(path), { bytes, durationMs: 0 });
}

/**
 * Makes the rows and the audio directory agree, from one directory listing.
 * A file without a row is a prefetched clip or a partial download, and is deleted. If its block is in
 * `unloadedBlockIndexes` it may be a clip that the user has kept, so it gets a new row instead.
 */
export async function reconcileFiles({ audioFiles, rows }, unloadedBlockIndexes = []) {
  const filePaths = new Set(await audioFiles.listFiles());
  for (const row of rows.listRows()) {
    const hasFile = filePaths.delete(row.path);
    if (!hasFile) rows.deleteRow(row);
  }

  await Promise.all(
    [...filePaths].map((path) => {
      const clip = parseClipPath(path);
      const isRowLost = clip && unloadedBlockIndexes.includes(getBlockIndex(clip.verseId));
      return isRowLost ? restoreRow({ audioFiles, rows }, path) : audioFiles.deleteFile(path);
    }),
  );
  await rows.flush();
}
