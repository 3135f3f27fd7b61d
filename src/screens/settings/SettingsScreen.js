import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen, ScrollContent } from '../../components/Screen.js';
import { ScreenTitle } from '../../components/ScreenTitle.js';
import { Section } from '../../components/Section.js';
import { QuizSection } from './QuizSection.js';
import { ReadingSection } from './ReadingSection.js';
import { StorageSection } from './StorageSection.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <ScreenTitle title={t('tabs.settings')} />
        <ReadingSection />
        <StorageSection />
        <QuizSection />
        <Section title={t('settings.aboutHeading')}>
          <Card>
            <ListRow
              icon="information-outline"
              title={t('about.title')}
              subtitle={t('about.subtitle')}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
