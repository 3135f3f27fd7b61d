import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ListRow } from '../../components/ListRow.js';
import { Section } from '../../components/Section.js';
import { useAppModel } from '../../context/appModel.js';
import { getBestScore } from '../../engine/quiz/historySummary.js';

export function QuizSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quiz, toast } = useAppModel();
  const summary = useStore(quiz.history, (state) => state.summary);
  const [isConfirming, setIsConfirming] = useState(false);
  const bestTimedScore = getBestScore(summary, 'timed');
  const historyDetails = [t('quiz.history.attemptCount', { count: summary.attemptCount })];
  if (bestTimedScore > 0) historyDetails.push(t('quiz.history.bestTimedScore', { score: bestTimedScore }));

  async function resetHistory() {
    setIsConfirming(false);
    try {
      await quiz.resetHistory();
      toast.showToast({ icon: 'check-circle-outline', message: t('quiz.reset.done') });
    } catch {
      toast.showToast({ icon: 'alert-circle-outline', message: t('quiz.reset.failed') });
    }
  }

  return (
    <Section title={t('tabs.quiz')}>
      <RowGroup>
        <ListRow
          icon="history"
          title={t('quiz.history.title')}
          subtitle={historyDetails.join(' · ')}
          onPress={() => navigation.navigate('QuizHistory')}
        />
        <ListRow
          icon="restore"
          title={t('quiz.reset.title')}
          subtitle={t('quiz.reset.subtitle')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          icon="restore"
          title={t('quiz.reset.confirmTitle')}
          message={t('quiz.reset.message')}
          confirmLabel={t('quiz.reset.confirm')}
          onConfirm={resetHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
