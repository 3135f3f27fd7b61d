import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppModel, useIsForeground } from '../../context/appModel.js';
import { useQuizNavigation } from '../../context/useQuizNavigation.js';
import { Notice } from '../Notice.js';

/** Offers a finished chapter's quiz. A chapter finished on a locked phone waits for the foreground. */
export function ChapterQuizPrompt() {
  const { t } = useTranslation();
  const { chapterPrompt } = useAppModel().quiz;
  const { startQuiz } = useQuizNavigation();
  const chapter = useStore(chapterPrompt, (state) => state.chapter);
  const isVisible = useIsForeground() && chapter !== null;

  useEffect(() => {
    if (isVisible) chapterPrompt.markShown(chapter);
  }, [chapter, chapterPrompt, isVisible]);

  if (!isVisible) return null;
  return (
    <Notice
      icon="check-decagram-outline"
      message={t('quiz.chapterPrompt', { chapter })}
      action={{ label: t('quiz.takeQuiz'), onPress: () => startQuiz('chapter', chapter) }}
      onDismiss={() => chapterPrompt.dismissPrompt(chapter)}
    />
  );
}
