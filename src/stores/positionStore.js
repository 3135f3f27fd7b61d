import * as v from 'valibot';
import { MOODS } from '../data/moods.js';
import { resolveQueueMood } from '../engine/playback/queue.js';
import { timestampSchema, verseIdSchema, voiceSchema } from './schemas.js';

// A release may drop a verse from a mood list; the position then resumes in chapter order.
function resolveContext(position) {
  const mood = resolveQueueMood(position.verseId, position.mood);
  return { ...position, mood, context: mood ? 'mood' : 'chapter' };
}

const positionSchema = v.pipe(
  v.object({
    verseId: verseIdSchema,
    context: v.picklist(['chapter', 'mood']),
    mood: v.nullable(v.picklist(MOODS)),
    offsetMs: v.pipe(v.number(), v.minValue(0)),
    // The voice whose clip `offsetMs` refers to.
    voice: v.nullable(voiceSchema),
    updatedAt: v.nullable(timestampSchema),
  }),
  v.transform(resolveContext),
);

export function createPositionStore(persistence) {
  const store = persistence.createPersistedStore({
    name: 'position',
    version: 1,
    schema: positionSchema,
    // `updatedAt` is null until the first verse is opened.
    defaultState: {
      verseId: '1.1',
      context: 'chapter',
      mood: null,
      offsetMs: 0,
      voice: null,
      updatedAt: null,
    },
  });

  function savePosition({ verseId, mood, offsetMs = 0, voice = null }) {
    store.setState(resolveContext({ verseId, mood, offsetMs, voice, updatedAt: Date.now() }));
  }

  return { ...store, savePosition };
}
