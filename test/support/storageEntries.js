// Builders of stored values, as maps from storage key to text. Spread several into one object to seed the app.
import { getChapterVerseIds } from '../../src/data/verseIds.js';
import { addLocalDays, getLocalDate } from '../../src/engine/localDate.js';
import { INITIAL_STREAK, recordActiveDay } from '../../src/engine/streak.js';
import { DEFAULT_SETTINGS } from '../../src/stores/settingsStore.js';

export function createEntry(key, data) {
  return { [`nityaGita.${key}`]: JSON.stringify({ version: 1, data }) };
}

export function createSettingsEntry(settings) {
  return createEntry('settings', { ...DEFAULT_SETTINGS, ...settings });
}

export function createPositionEntry({ verseId, mood = null, offsetMs = 0, voice = null }) {
  const context = mood ? 'mood' : 'chapter';
  return createEntry('position', { verseId, context, mood, offsetMs, voice, updatedAt: Date.now() });
}

/** `readCountByChapter` maps a chapter number to how many of its verses are read, from its first. */
export function createReadMarksEntry(readCountByChapter) {
  const verseIds = Object.entries(readCountByChapter).flatMap(([chapter, readCount]) =>
    getChapterVerseIds(Number(chapter)).slice(0, readCount),
  );
  return createEntry('readMarks', {
    readAtByVerseId: Object.fromEntries(verseIds.map((verseId) => [verseId, Date.now()])),
  });
}

/** `bookmarks` is newest first; each needs only its `verseId`. They are dated one day apart. */
export function createBookmarksEntry(bookmarks) {
  const DAY_MS = 86_400_000;
  return createEntry('bookmarks', {
    bookmarks: bookmarks.map((bookmark, index) => ({
      note: '',
      createdAt: Date.now() - index * DAY_MS,
      ...bookmark,
    })),
  });
}

/** `dayOffsets` lists the active days in ascending order, relative to today: -1 is yesterday. */
export function createStreakEntry(dayOffsets) {
  const dates = dayOffsets.map((dayOffset) => addLocalDays(getLocalDate(), dayOffset));
  return createEntry('streak', dates.reduce(recordActiveDay, INITIAL_STREAK));
}
