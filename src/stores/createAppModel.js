import { CHAPTERS } from '../data/chapters.js';
import { getChapterVerses } from '../data/verses.js';
import { createI18n } from '../i18n/createI18n.js';
import { formatQueueTitle, formatReminderText, formatVerseReference } from '../i18n/formatters.js';
import { createBookmarksStore } from './bookmarksStore.js';
import { createRecitation } from './createRecitation.js';
import { createLifecycleStore } from './lifecycleStore.js';
import { createPersistence } from './persistence.js';
import { createPositionStore } from './positionStore.js';
import { createQuiz } from './quiz/createQuiz.js';
import { createReadMarksStore } from './readMarksStore.js';
import { createReminderStore } from './reminderStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createStreakStore } from './streakStore.js';
import { createToastStore } from './toastStore.js';

/** Wires the services, stores and controllers together. Nothing may be changed until `load()` resolves. */
export function createAppModel(services) {
  const persistence = createPersistence(services.storage);
  const lifecycle = createLifecycleStore();
  const toast = createToastStore();
  const settings = createSettingsStore(persistence, services.deviceLanguage);
  const position = createPositionStore(persistence);
  const readMarks = createReadMarksStore(persistence);
  const bookmarks = createBookmarksStore(persistence);
  const streak = createStreakStore(persistence);
  const i18n = createI18n(settings);

  function recordVerseRead(verseId) {
    readMarks.markRead(verseId);
    streak.recordActivity();
  }

  function getLockScreenMetadata({ verseId, mood }) {
    return {
      title: formatVerseReference(i18n.t, verseId),
      artist: formatQueueTitle({ verseId, mood }, settings.getState().language),
      albumTitle: i18n.t('common.appName'),
    };
  }

  const recitation = createRecitation({
    audioPlayer: services.audioPlayer,
    audioFiles: services.audioFiles,
    persistence,
    settings,
    position,
    onVersePlayed: recordVerseRead,
    getLockScreenMetadata,
  });

  const reminder = createReminderStore({
    reminders: services.reminders,
    settings,
    getReminderText: (currentSettings) => formatReminderText(i18n.t, currentSettings),
  });

  const quiz = createQuiz({
    persistence,
    storage: services.storage,
    readMarks,
    loadVerses: () => CHAPTERS.flatMap(({ number }) => getChapterVerses(number)),
    onAnswer: (isCorrect) => services.haptics.signalAnswer(isCorrect),
  });

  async function load() {
    await Promise.all([settings, position, readMarks, bookmarks, streak].map((store) => store.load()));
    await Promise.all([recitation.load(), quiz.load()]);
    reminder.startSynchronizing();
    lifecycle.subscribeToForeground(() => {
      recitation.handleForeground();
      reminder.synchronize();
      persistence.retryFailedWrites();
    });
  }

  return {
    services,
    persistence,
    lifecycle,
    toast,
    settings,
    position,
    readMarks,
    bookmarks,
    streak,
    reminder,
    quiz,
    i18n,
    playback: recitation.playback,
    audioCache: recitation.audioCache,
    chapterDownload: recitation.chapterDownload,
    recordVerseRead,
    load,
  };
}
