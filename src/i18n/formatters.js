import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { getChapterName } from '../data/chapters.js';
import { MOOD_LISTS } from '../data/moods.js';
import { parseVerseId } from '../data/verseIds.js';
import { addLocalDays } from '../engine/localDate.js';
import { parseTimeOfDay } from '../engine/timeOfDay.js';

const LOCALES = { en: enIN, hi };
const DAY_PATTERNS = { en: 'd MMM', hi: 'd MMMM' };
const TIME_PATTERNS = { en: 'h:mm aaa', hi: 'B h:mm' };
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats a "yyyy-MM-dd" date with a date-fns `pattern`. */
export function formatLocalDate(localDate, pattern, language) {
  return format(parseISO(localDate), pattern, { locale: LOCALES[language] });
}

/** Returns "Today", "Yesterday", "2 Jan", or "2 Jan 2026" for another year. */
export function formatRelativeDate(t, localDate, today, language) {
  if (localDate === today) return t('common.today');
  if (localDate === addLocalDays(today, -1)) return t('common.yesterday');
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, DAY_PATTERNS[language] + (isSameYear ? '' : ' yyyy'), language);
}

export function formatClockTime(timeOfDay, language) {
  return format(parseTimeOfDay(timeOfDay), TIME_PATTERNS[language], { locale: LOCALES[language] });
}

export function formatDuration(durationMs) {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Rounds up to a tenth, so that stored audio never reads as 0 MB. */
export function formatMegabytes(t, byteCount) {
  return t('settings.megabytes', { megabytes: Math.ceil((10 * byteCount) / BYTES_PER_MEGABYTE) / 10 });
}

export function formatVerseReference(t, verseId) {
  return t('common.chapterAndVerse', parseVerseId(verseId));
}

/** Returns the mood playlist's title, or the name of the verse's chapter. */
export function formatQueueTitle({ verseId, mood }, language) {
  return mood ? MOOD_LISTS[mood].title[language] : getChapterName(parseVerseId(verseId).chapter, language);
}

// The user's anchor is concatenated, not interpolated: i18next would interpret `$t(…)` inside it.
export function formatReminderText(t, { anchorKind, anchor }) {
  const anchorText = anchorKind === 'custom' ? anchor : t(`dailyPath.anchors.${anchorKind}`);
  return `${anchorText} – ${t('dailyPath.reminderSuffix')}`;
}
