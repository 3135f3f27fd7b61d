import { CHAPTERS } from '../data/chapters.js';
import { getChapterVerses } from '../data/verses.js';
import { formatQueueTitle, formatReminderText, formatVerseReference } from '../i18n/formatters.js';
import { getI18n } from '../i18n/getI18n.js';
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

  function recordVerseRead(verseId) {
    readMarks.markRead(verseId);
    streak.recordActivity();
  }

  function getLockScreenMetadata({ verseId, mood }) {
    const { language } = settings.getState();
    const { t } = getI18n(language);
    return {
      title: formatVerseReference(t, verseId),
      artist: formatQueueTitle({ verseId, mood }, language),
      albumTitle: t('common.appName'),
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
    getReminderText: (currentSettings) =>
      formatReminderText(getI18n(currentSettings.language).t, currentSettings),
  });

  const quiz = createQuiz({
    persistence,
    storage: services.storage,
    readMarks,
    loadVerses: () => CHAPTERS.flatMap(({ number }) => getChapterVerses(number)),
    onAnswer: (isCorrect) => services.haptics.signalAnswer(isCorrect),
  });

  async function loadStores() {
    await Promise.all([settings, position, readMarks, bookmarks, streak].map((store) => store.load()));
    await Promise.all([recitation.load(), quiz.load()]);
    reminder.startSynchronizing();
    lifecycle.subscribeToForeground(() => {
      recitation.handleForeground();
      reminder.synchronize();
      persistence.retryFailedWrites();
    });
  }

  let loading;

  function load() {
    loading ??= loadStores();
    return loading;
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
    playback: recitation.playback,
    audioCache: recitation.audioCache,
    chapterDownload: recitation.chapterDownload,
    recordVerseRead,
    load,
  };
}
