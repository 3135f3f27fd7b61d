import * as v from 'valibot';
import { BLOCK_COUNT, getBlockIndex, getClipPath } from '../engine/audioCache/clips.js';
import { countSchema, timestampSchema, verseIdSchema, voiceSchema } from './schemas.js';

const rowSchema = v.object({
  verseId: verseIdSchema,
  voice: voiceSchema,
  // Relative to the audio directory, whose absolute path changes when an iOS app is updated.
  path: v.string(),
  bytes: countSchema,
  durationMs: countSchema,
  cachedAt: timestampSchema,
});

const ABSENT_BLOCK = { rowsByPath: {} };

const blockSchema = v.object({ rowsByPath: v.record(v.string(), rowSchema) });

/** The AudioFile rows, in one persisted store for each block of verses. */
export function createAudioFilesStore(persistence) {
  const stores = Array.from({ length: BLOCK_COUNT }, (_, blockIndex) =>
    persistence.createPersistedStore({
      name: 'audioFiles',
      key: `audioFiles.${blockIndex}`,
      version: 1,
      schema: blockSchema,
      defaultState: ABSENT_BLOCK,
    }),
  );
  const readBlocks = () => stores.map((store) => store.getState().rowsByPath);
  // Replaced on each change, so that a change can be detected by identity.
  let blocks = readBlocks();

  function getBlock(clip) {
    return blocks[getBlockIndex(clip.verseId)];
  }

  function setBlock(clip, rowsByPath) {
    stores[getBlockIndex(clip.verseId)].setState({ rowsByPath });
    blocks = readBlocks();
  }

  /** Call for each new file, so that a file whose block is absent from storage proves that rows were lost. */
  function createBlock(clip) {
    if (getBlock(clip) === ABSENT_BLOCK.rowsByPath) setBlock(clip, {});
  }

  function getRow(clip) {
    return getBlock(clip)[getClipPath(clip)];
  }

  function saveRow(clip, { bytes, durationMs }) {
    const storedRow = getRow(clip);
    if (storedRow?.bytes === bytes && storedRow.durationMs === durationMs) return;
    const path = getClipPath(clip);
    const row = { verseId: clip.verseId, voice: clip.voice, path, bytes, durationMs, cachedAt: Date.now() };
    setBlock(clip, { ...getBlock(clip), [path]: row });
  }

  function deleteRow(clip) {
    const { [getClipPath(clip)]: deletedRow, ...rowsByPath } = getBlock(clip);
    if (deletedRow) setBlock(clip, rowsByPath);
  }

  /** Never rejects. Resolves to the indexes of the blocks that were absent or could not be read. */
  async function load() {
    const outcomes = await Promise.all(stores.map((store) => store.load()));
    blocks = readBlocks();
    return [...outcomes.keys()].filter((index) => outcomes[index] !== 'loaded');
  }

  return {
    load,
    createBlock,
    getRow,
    saveRow,
    deleteRow,
    flush: () => Promise.all(stores.map((store) => store.flush())),
    getBlocks: () => blocks,
    listRows: () => blocks.flatMap((rowsByPath) => Object.values(rowsByPath)),
  };
}
