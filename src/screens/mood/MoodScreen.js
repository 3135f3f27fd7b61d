import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { BackHeader } from '../../components/BackHeader.js';
import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { QueueRow } from '../../components/playback/QueueRow.js';
import { Screen, ScrollContent } from '../../components/Screen.js';
import { useAppModel } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { MOOD_LISTS } from '../../data/moods.js';
import { MOOD_ICONS } from '../../theme/moodIcons.js';
import { spacing } from '../../theme/spacing.js';

/** Route params: `mood`. */
export function MoodScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const language = useLanguage();
  const { mood } = route.params;
  const { verseIds, title, introduction } = MOOD_LISTS[mood];

  return (
    <Screen>
      <BackHeader />
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.introduction}>
          <IconTile icon={MOOD_ICONS[mood]} size={64} isRound />
          <AppText variant="screenTitle" align="center" role="heading">
            {title[language]}
          </AppText>
          <AppText color="textMuted" align="center">
            {introduction[language]}
          </AppText>
          <Button
            icon="play"
            label={t('mood.playAll')}
            onPress={() => playback.play({ verseId: verseIds[0], mood })}
            style={styles.playButton}
          />
        </View>
        <RowGroup>
          {verseIds.map((verseId) => (
            <QueueRow
              key={verseId}
              verseId={verseId}
              mood={mood}
              meaningLineCount={2}
              onPress={() => navigation.navigate('Reader', { verseId, mood })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  playButton: { marginTop: spacing.xs },
});
