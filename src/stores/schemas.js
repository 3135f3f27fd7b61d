import * as v from 'valibot';
import { isVerseId } from '../data/verseIds.js';
import { VOICES } from '../data/voices.js';

export const verseIdSchema = v.pipe(v.string(), v.check(isVerseId));
export const voiceSchema = v.picklist(VOICES);
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** A local calendar date, "2027-01-11". */
export const localDateSchema = v.pipe(v.string(), v.isoDate());

/** Milliseconds since the Unix epoch. */
export const timestampSchema = v.pipe(v.number(), v.finite());
