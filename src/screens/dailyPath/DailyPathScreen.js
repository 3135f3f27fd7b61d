import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/Screen.js';
import { ScreenTitle } from '../../components/ScreenTitle.js';
import { AnchorSection } from './AnchorSection.js';
import { ReminderSection } from './ReminderSection.js';
import { StreakCard } from './StreakCard.js';

export function DailyPathScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <ScreenTitle title={t('tabs.dailyPath')} subtitle={t('dailyPath.subtitle')} />
        <StreakCard />
        <AnchorSection />
        <ReminderSection />
      </ScrollContent>
    </Screen>
  );
}
