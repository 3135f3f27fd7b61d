import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Lotus } from '../../components/art/Lotus.js';
import { RowGroup } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Grid } from '../../components/Grid.js';
import { LanguageToggle } from '../../components/LanguageToggle.js';
import { Screen, ScrollContent } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { CHAPTERS } from '../../data/chapters.js';
import { MOODS } from '../../data/moods.js';
import { MOOD_ICONS } from '../../theme/moodIcons.js';
import { spacing } from '../../theme/spacing.js';
import { ChapterRow } from './ChapterRow.js';
import { ContinueCard } from './ContinueCard.js';
import { TodayCards } from './TodayCards.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.header}>
          <Lotus width={42} />
          <AppText variant="heading" scale={1.1} role="heading" style={styles.appName}>
            {t('common.appName')}
          </AppText>
          <LanguageToggle />
        </View>
        <ContinueCard />
        <Section title={t('home.moodPrompt')}>
          <Grid columnCount={isNarrow ? 2 : 3}>
            {MOODS.map((mood) => (
              <Chip
                key={mood}
                icon={MOOD_ICONS[mood]}
                label={t(`moods.${mood}`)}
                onPress={() => navigation.navigate('Mood', { mood })}
              />
            ))}
          </Grid>
        </Section>
        <TodayCards />
        <Section title={t('home.chapters')}>
          <RowGroup>
            {CHAPTERS.map((chapter) => (
              <ChapterRow key={chapter.number} chapter={chapter} />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  appName: { flex: 1 },
});
