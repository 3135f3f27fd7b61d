import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/Card.js';
import { Dock } from '../../components/dock/Dock.js';
import { Footer, Screen, ScrollContent } from '../../components/Screen.js';
import { useAppModel, useToday } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { getAttemptAnswers } from '../../engine/quiz/attempt.js';
import { formatRelativeDate } from '../../i18n/formatters.js';
import { spacing } from '../../theme/spacing.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { formatModeName, joinDetails } from './modeText.js';
import { ResultRow } from './ResultRow.js';
import { ScoreSummary } from './ScoreSummary.js';

/** Shows `route.params.attempt`, whether it has just ended or comes from the history. */
export function ResultsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quiz } = useAppModel();
  const { attempt } = route.params;
  const date = formatRelativeDate(t, attempt.date, useToday(), useLanguage());
  const nextMode = attempt.mode === 'daily' ? 'practice' : attempt.mode;

  function startNextQuiz() {
    navigation.replace('Question', { session: quiz.startSession(nextMode, attempt.chapter) });
  }

  return (
    <Screen>
      <ScrollContent>
        <AppText variant="label" color="accentText" align="center">
          {joinDetails([formatModeName(t, attempt), date])}
        </AppText>
        <ScoreSummary attempt={attempt} />
        <RowGroup>
          {getAttemptAnswers(attempt).map((answer) => (
            <ResultRow key={answer.questionKey} answer={answer} />
          ))}
        </RowGroup>
      </ScrollContent>
      <Dock />
      <Footer contentStyle={styles.actions}>
        <Button
          variant="outline"
          label={t(nextMode === 'practice' ? 'quiz.modes.practice' : 'quiz.results.playAgain')}
          onPress={startNextQuiz}
          style={styles.action}
        />
        <Button label={t('quiz.results.done')} onPress={() => navigation.goBack()} style={styles.action} />
      </Footer>
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
