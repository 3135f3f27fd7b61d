import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BackHeader } from '../../components/BackHeader.js';
import { Button } from '../../components/Button.js';
import { Card, RowGroup } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { TextButton } from '../../components/TextButton.js';
import { useAppModel, useToday } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useQuizNavigation } from '../../context/useQuizNavigation.js';
import { CHAPTERS } from '../../data/chapters.js';
import { getBestScore } from '../../engine/quiz/historySummary.js';
import { formatRelativeDate } from '../../i18n/formatters.js';
import { colors } from '../../theme/colors.js';
import { contentColumn } from '../../theme/layout.js';
import { spacing } from '../../theme/spacing.js';
import { ScoreRow } from './ScoreRow.js';
import { useAttemptList } from './useAttemptList.js';

function BestScores({ summary }) {
  const { t } = useTranslation();
  const playedChapters = CHAPTERS.filter(
    ({ number }) => getBestScore(summary, 'chapter', number) !== undefined,
  );
  return (
    <Section title={t('quiz.history.bestScores')}>
      <RowGroup>
        {['daily', 'practice', 'timed'].map((mode) => (
          <ScoreRow key={mode} mode={mode} score={getBestScore(summary, mode)} />
        ))}
        {playedChapters.map(({ number }) => (
          <ScoreRow
            key={number}
            mode="chapter"
            chapter={number}
            score={getBestScore(summary, 'chapter', number)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function AttemptRow({ attempt }) {
  const { t } = useTranslation();
  const { openResults } = useQuizNavigation();
  const { mode, chapter, score, date } = attempt;
  const dateLabel = formatRelativeDate(t, date, useToday(), useLanguage());
  return (
    <Card>
      <ScoreRow
        mode={mode}
        chapter={chapter}
        score={score}
        dateLabel={dateLabel}
        onPress={() => openResults(attempt)}
      />
    </Card>
  );
}

function AttemptList({ summary }) {
  const { t } = useTranslation();
  const { attempts, hasFailedPage, hasMore, isLoading, loadMore, retryFailedPages } = useAttemptList();
  return (
    <FlatList
      data={attempts}
      renderItem={({ item }) => <AttemptRow attempt={item} />}
      onEndReached={loadMore}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <BestScores summary={summary} />
          <Section title={t('quiz.history.pastResults')} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {hasFailedPage && (
            <Notice
              isError
              icon="alert-circle-outline"
              message={t('quiz.history.pageFailed')}
              action={{ label: t('common.retry'), onPress: retryFailedPages }}
            />
          )}
          {isLoading && (
            <ActivityIndicator color={colors.accentText} aria-label={t('quiz.history.loading')} />
          )}
          {hasMore && !isLoading && <TextButton label={t('quiz.history.showOlder')} onPress={loadMore} />}
        </View>
      }
    />
  );
}

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const summary = useStore(useAppModel().quiz.history, (state) => state.summary);
  return (
    <Screen>
      <BackHeader title={t('quiz.history.title')} />
      {summary.attemptCount > 0 ? (
        <AttemptList summary={summary} />
      ) : (
        <EmptyState
          icon="history"
          title={t('quiz.history.emptyTitle')}
          message={t('quiz.history.emptyMessage')}
        >
          <Button
            variant="outline"
            label={t('quiz.history.openQuiz')}
            onPress={() => navigation.navigate('QuizTab')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.lg },
  footer: { gap: spacing.sm },
});
