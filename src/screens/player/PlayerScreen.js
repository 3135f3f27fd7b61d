import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Mandala } from '../../components/art/Mandala.js';
import { IconButton } from '../../components/IconButton.js';
import { Padas } from '../../components/Padas.js';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice.js';
import { QueueEndNotice } from '../../components/playback/QueueEndNotice.js';
import { Footer, Screen } from '../../components/Screen.js';
import { usePlaybackState, useSetting } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { getMeaning, getVerse } from '../../data/verses.js';
import { formatQueueTitle } from '../../i18n/formatters.js';
import { colors } from '../../theme/colors.js';
import { contentColumn } from '../../theme/layout.js';
import { spacing } from '../../theme/spacing.js';
import { ClipSummary } from './ClipSummary.js';
import { QueueSheet } from './QueueSheet.js';
import { Scrubber } from './Scrubber.js';
import { TransportControls } from './TransportControls.js';

const GRADIENT = [colors.primary, colors.primaryDark];

export function PlayerScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const { verseId, mood, voice } = usePlaybackState();
  const language = useLanguage();
  const textScale = useSetting('textScale');
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  // Playback can stop while this screen is still mounted beneath another one.
  const verse = verseId && getVerse(verseId);

  return (
    <LinearGradient colors={GRADIENT} style={styles.background}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.mandala}>
        <Mandala size={Math.min(width * 1.4, 820)} opacity={0.1} color={colors.onPrimaryAccent} />
      </View>
      <Screen background="transparent">
        <View style={styles.header}>
          <IconButton
            icon="chevron-down"
            size={30}
            color="onPrimary"
            label={t('player.collapse')}
            onPress={() => navigation.goBack()}
          />
          {verse && (
            <>
              <View style={styles.heading}>
                <AppText variant="label" color="onPrimaryAccent" align="center">
                  {t('common.chapter', { chapter: verse.chapter })}
                </AppText>
                <AppText variant="control" color="onPrimary" align="center" role="heading" numberOfLines={1}>
                  {formatQueueTitle({ verseId, mood }, language)}
                </AppText>
              </View>
              <IconButton
                icon="playlist-music"
                color="onPrimary"
                label={t('player.queue')}
                onPress={() => setIsQueueOpen(true)}
              />
            </>
          )}
        </View>
        {verse && (
          <>
            <ScrollView key={verseId} tabIndex={0} contentContainerStyle={styles.verse}>
              <Padas padas={verse.padas} color="onPrimary" scale={textScale} />
              <AppText color="onPrimaryMuted" align="center" scale={textScale}>
                {getMeaning(verse, language)}
              </AppText>
            </ScrollView>
            <Footer contentStyle={styles.controls}>
              <PlaybackNotice />
              <QueueEndNotice />
              <ClipSummary verseId={verseId} clipVoice={voice} />
              <Scrubber key={verseId} />
              <TransportControls verseId={verseId} mood={mood} />
            </Footer>
            {isQueueOpen && (
              <QueueSheet currentVerseId={verseId} mood={mood} onClose={() => setIsQueueOpen(false)} />
            )}
          </>
        )}
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden' },
  mandala: {
    position: 'absolute',
    top: 0,
    bottom: '25%',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { ...contentColumn, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  heading: { flex: 1 },
  verse: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
});
