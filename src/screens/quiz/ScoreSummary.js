import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText.js';
import { Medallion } from '../../components/art/Medallion.js';
import { useAppModel } from '../../context/appModel.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { countCorrectAnswers, getAttemptAnswers } from '../../engine/quiz/attempt.js';
import { getBestScore } from '../../engine/quiz/historySummary.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';
import { formatScore, joinDetails } from './modeText.js';

const RING_RATIO = 0.56;

const GRADES = [
  { minShare: 1, name: 'perfect' },
  { minShare: 0.7, name: 'good' },
  { minShare: 0.4, name: 'fair' },
  { minShare: 0, name: 'low' },
];

/** Counts the misses of `attempt` that have not been answered correctly since. */
function countReturningQuestions(attempt, missedItems) {
  const missedKeys = new Set(missedItems.map((item) => item.questionKey));
  return getAttemptAnswers(attempt).filter(
    (answer) => !answer.isCorrect && missedKeys.has(answer.questionKey),
  ).length;
}

export function ScoreSummary({ attempt }) {
  const { t } = useTranslation();
  const { quiz } = useAppModel();
  const { mode, score, total } = attempt;
  const returningCount = useStore(quiz.missed, (state) =>
    countReturningQuestions(attempt, state.missedItems),
  );
  const bestScore = useStore(quiz.history, ({ summary }) => getBestScore(summary, mode, attempt.chapter));
  const medallionSize = useIsNarrow() ? 168 : 192;
  const ringSize = medallionSize * RING_RATIO;
  const isTimed = mode === 'timed';
  const correctCount = countCorrectAnswers(attempt);
  const grade = t(`quiz.results.${GRADES.find(({ minShare }) => correctCount / total >= minShare).name}`);
  const scoreLabel = formatScore(t, mode, score);
  useAnnouncement(joinDetails([scoreLabel, grade]));

  return (
    <View style={styles.summary}>
      <Medallion size={medallionSize}>
        <View
          accessible
          role="img"
          aria-label={scoreLabel}
          style={[styles.ring, { width: ringSize, height: ringSize }]}
        >
          <AppText variant="screenTitle" numberOfLines={1} maxFontSizeMultiplier={1.2} adjustsFontSizeToFit>
            {isTimed ? score : `${score}\u2009/\u2009${total}`}
          </AppText>
          {isTimed && (
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {t('quiz.results.pointsUnit')}
            </AppText>
          )}
        </View>
      </Medallion>
      <AppText variant="screenTitle" align="center" role="heading" style={styles.grade}>
        {grade}
      </AppText>
      {isTimed && (
        <AppText face="semibold" color="accentText" align="center">
          {joinDetails([
            t('quiz.results.correctCount', { correctCount, total }),
            score > 0 && score === bestScore && t('quiz.results.personalBest'),
          ])}
        </AppText>
      )}
      <AppText color="textMuted" align="center">
        {t('quiz.results.returningCount', { count: returningCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.screenBackground,
  },
  grade: { marginTop: spacing.sm },
});
