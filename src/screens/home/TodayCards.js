import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Diya } from '../../components/art/Diya.js';
import { Grid } from '../../components/Grid.js';
import { IconTile } from '../../components/IconTile.js';
import { SummaryCard } from '../../components/SummaryCard.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { useStreak } from '../../context/useStreak.js';
import { QuizCard } from './QuizCard.js';

function StreakCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayCount, isDone } = useStreak();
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
