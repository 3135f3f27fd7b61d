import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText.js';
import { HeroCard } from '../../components/HeroCard.js';
import { PlayPauseButton } from '../../components/playback/PlayPauseButton.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SanskritText } from '../../components/SanskritText.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppModel } from '../../context/appModel.js';
import { useChapterReading } from '../../context/useChapterReading.js';
import { getChapter } from '../../data/chapters.js';
import { getVerse } from '../../data/verses.js';
import { getQueueVerseIds } from '../../engine/playback/queue.js';
import { getPercent } from '../../engine/progress.js';
import { formatVerseReference } from '../../i18n/formatters.js';
import { spacing } from '../../theme/spacing.js';

const PLAY_BUTTON_SIZE = 52;

function useQueueProgress(verse, mood) {
  const { t } = useTranslation();
  const { readCount } = useChapterReading(verse.chapter);
  if (mood) {
    const verseIds = getQueueVerseIds(mood);
    const position = verseIds.indexOf(verse.id) + 1;
    return {
      percent: getPercent(position, verseIds.length),
      caption: t('home.moodProgress', { moodName: t(`moods.${mood}`), position, total: verseIds.length }),
    };
  }
  const total = getChapter(verse.chapter).verseCount;
  return { percent: getPercent(readCount, total), caption: t('home.readProgress', { readCount, total }) };
}

export function ContinueCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, playback } = useAppModel();
  const verseId = useStore(position, (state) => state.verseId);
  const mood = useStore(position, (state) => state.mood);
  const isFirstLaunch = useStore(position, (state) => state.updatedAt === null);
  const verse = getVerse(verseId);
  const { percent, caption } = useQueueProgress(verse, mood);

  return (
    <HeroCard>
      <Touchable onPress={() => navigation.navigate('Reader', { verseId, mood })} style={styles.content}>
        <AppText variant="label" color="onPrimaryAccent">
          {t('home.continueReading')}
        </AppText>
        <AppText color="onPrimary">
          {isFirstLaunch ? t('home.firstVerse') : formatVerseReference(t, verseId)}
        </AppText>
        <SanskritText color="onPrimary" numberOfLines={2} horizontalInset={4 * spacing.lg}>
          {verse.lines[0]}
        </SanskritText>
        <View style={styles.progress}>
          <ProgressBar percent={percent} trackColor="onPrimaryTrack" fillColor="onPrimaryAccent" />
          <AppText variant="caption" color="onPrimaryMuted">
            {isFirstLaunch ? t('home.firstVerseHint') : caption}
          </AppText>
        </View>
      </Touchable>
      <PlayPauseButton
        isFilled
        size={PLAY_BUTTON_SIZE}
        playLabel={t('home.playFromPosition', { verseId })}
        onPlay={() => playback.play({ verseId, mood })}
        style={styles.playButton}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.lg },
  progress: {
    minHeight: PLAY_BUTTON_SIZE,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    marginRight: PLAY_BUTTON_SIZE + spacing.lg,
  },
  playButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
