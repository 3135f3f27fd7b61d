import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { HeroCard } from '../../components/HeroCard.js';
import { TextButton } from '../../components/TextButton.js';
import { useToday } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useDailyQuiz } from '../../context/useDailyQuiz.js';
import { useQuizNavigation } from '../../context/useQuizNavigation.js';
import { formatLocalDate } from '../../i18n/formatters.js';
import { spacing } from '../../theme/spacing.js';

export function DailyQuizCard() {
  const { t } = useTranslation();
  const dateLabel = formatLocalDate(useToday(), 'EEEE, d MMMM', useLanguage());
  const { attempt, answeredCount, total } = useDailyQuiz();
  const { startQuiz, openResults } = useQuizNavigation();

  function getStatus() {
    if (attempt) return t('quiz.daily.done', { score: attempt.score, total });
    return t(answeredCount > 0 ? 'quiz.daily.progress' : 'quiz.daily.description', { answeredCount, total });
  }

  return (
    <HeroCard style={styles.card}>
      <AppText variant="label" color="onPrimaryAccent">
        {dateLabel}
      </AppText>
      <AppText variant="screenTitle" color="onPrimary" role="heading" aria-level={2}>
        {t('quiz.modes.daily')}
      </AppText>
      <AppText color="onPrimaryMuted">{getStatus()}</AppText>
      <View style={styles.actions}>
        {attempt ? (
          <>
            <Button
              variant="accent"
              label={t('quiz.question.seeResults')}
              onPress={() => openResults(attempt)}
            />
            <TextButton color="onPrimary" label={t('quiz.daily.retake')} onPress={() => startQuiz('daily')} />
          </>
        ) : (
          <Button
            variant="accent"
            label={t(answeredCount > 0 ? 'quiz.daily.continue' : 'quiz.daily.begin')}
            onPress={() => startQuiz('daily')}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.md },
});
