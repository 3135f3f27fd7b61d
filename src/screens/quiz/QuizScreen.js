import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen, ScrollContent } from '../../components/Screen.js';
import { ScreenTitle } from '../../components/ScreenTitle.js';
import { Section } from '../../components/Section.js';
import { useAppModel } from '../../context/appModel.js';
import { useQuizNavigation } from '../../context/useQuizNavigation.js';
import { CHAPTERS } from '../../data/chapters.js';
import { getBestScore } from '../../engine/quiz/historySummary.js';
import { getQuestionCount, TIME_LIMIT_SECONDS } from '../../engine/quiz/modes.js';
import { ChapterQuizRow } from './ChapterQuizRow.js';
import { DailyQuizCard } from './DailyQuizCard.js';
import { joinDetails, MODE_ICONS } from './modeText.js';

export function QuizScreen() {
  const { t } = useTranslation();
  const { quiz } = useAppModel();
  const { startQuiz } = useQuizNavigation();
  const missedCount = useStore(quiz.missed, (state) => state.missedItems.length);
  const bestTimedScore = useStore(quiz.history, ({ summary }) => getBestScore(summary, 'timed'));

  return (
    <Screen>
      <ScrollContent>
        <ScreenTitle title={t('tabs.quiz')} subtitle={t('quiz.subtitle')} />
        <DailyQuizCard />
        <RowGroup>
          <ListRow
            icon={MODE_ICONS.practice}
            title={t('quiz.modes.practice')}
            subtitle={joinDetails([
              t('quiz.questionCount', { count: getQuestionCount('practice') }),
              missedCount > 0 && t('quiz.revisitCount', { count: missedCount }),
            ])}
            onPress={() => startQuiz('practice')}
          />
          <ListRow
            icon={MODE_ICONS.timed}
            title={t('quiz.modes.timed')}
            subtitle={joinDetails([
              t('quiz.timeLimit', { seconds: TIME_LIMIT_SECONDS }),
              bestTimedScore > 0 && t('quiz.best', { score: bestTimedScore }),
            ])}
            onPress={() => startQuiz('timed')}
          />
        </RowGroup>
        <Section title={t('quiz.chaptersHeading')}>
          <RowGroup>
            {CHAPTERS.map((chapter) => (
              <ChapterQuizRow key={chapter.number} chapter={chapter} />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
