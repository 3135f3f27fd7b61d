import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { Screen } from '../../components/Screen.js';
import { useAppModel, useToday } from '../../context/appModel.js';
import { useDiscardGuard } from '../../context/useDiscardGuard.js';
import { createAttempt } from '../../engine/quiz/attempt.js';
import { isComplete, isResumable } from '../../engine/quiz/session.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { QuestionHeader } from './QuestionHeader.js';
import { QuestionPage } from './QuestionPage.js';
import { QuestionTimer } from './QuestionTimer.js';

/** Plays `route.params.session`, which `quiz.startSession` returned. */
export function QuestionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quiz } = useAppModel();
  const today = useToday();
  const [sessionStore] = useState(() => quiz.createSessionStore(route.params.session));
  const session = useStore(sessionStore);
  const { isConfirming, confirmLeave, cancelLeave } = useDiscardGuard(!isComplete(session));

  function showResults() {
    navigation.replace('Results', { attempt: createAttempt(session) });
  }

  return (
    <Screen>
      <QuestionHeader session={session} onClose={() => navigation.goBack()}>
        {session.mode === 'timed' && (
          <QuestionTimer key={session.index} session={session} onTick={sessionStore.checkTimeout} />
        )}
      </QuestionHeader>
      <QuestionPage
        key={session.index}
        session={session}
        onAnswer={sessionStore.answer}
        onFiftyFifty={sessionStore.removeTwoOptions}
        onContinue={isComplete(session) ? showResults : sessionStore.advance}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="exit-to-app"
          title={t('quiz.leave.title')}
          message={t(isResumable(session, today) ? 'quiz.leave.resumableMessage' : 'quiz.leave.message')}
          confirmLabel={t('quiz.leave.confirm')}
          cancelLabel={t('quiz.leave.cancel')}
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
      )}
      <DoubleTapGuard />
    </Screen>
  );
}
