import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Diya } from '../../components/art/Diya.js';
import { Grid } from '../../components/Grid.js';
import { IconTile } from '../../components/IconTile.js';
import { SummaryCard } from '../../components/SummaryCard.js';
import { useAppModel, useToday } from '../../context/appModel.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { getCurrentStreak, isActiveToday } from '../../engine/streak.js';
import { QuizCard } from './QuizCard.js';

function StreakCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const streak = useStore(useAppModel().streak);
  const dayCount = getCurrentStreak(streak, today);
  const isDone = isActiveToday(streak, today);
  const pendingKey = dayCount > 0 ? 'home.streakPending' : 'home.streakStart';
  return (
    <SummaryCard
      leading={
        <IconTile>
          <Diya size={24} isLit={isDone} />
        </IconTile>
      }
      title={t('dailyPath.dayCount', { count: dayCount })}
      subtitle={t(isDone ? 'home.streakDone' : pendingKey)}
      onPress={() => navigation.navigate('DailyPathTab')}
    />
  );
}

export function TodayCards() {
  return (
    <Grid columnCount={useIsNarrow() ? 1 : 2}>
      <StreakCard />
      <QuizCard />
    </Grid>
  );
}
