import * as v from 'valibot';
import { timestampSchema, verseIdSchema } from './schemas.js';

export function createReadMarksStore(persistence) {
  const store = persistence.createPersistedStore({
    name: 'readMarks',
    version: 1,
    schema: v.object({ readAtByVerseId: v.record(verseIdSchema, timestampSchema) }),
    defaultState: { readAtByVerseId: {} },
  });

  function markRead(verseId) {
    const { readAtByVerseId } = store.getState();
    if (verseId in readAtByVerseId) return;
    store.setState({ readAtByVerseId: { ...readAtByVerseId, [verseId]: Date.now() } });
  }

  return { ...store, markRead };
}
