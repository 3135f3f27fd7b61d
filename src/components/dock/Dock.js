import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../context/appModel.js';
import { contentColumn } from '../../theme/layout.js';
import { spacing } from '../../theme/spacing.js';
import { PlaybackNotice } from '../playback/PlaybackNotice.js';
import { ChapterQuizPrompt } from './ChapterQuizPrompt.js';
import { MiniPlayer } from './MiniPlayer.js';
import { StorageProblemNotice } from './StorageProblemNotice.js';
import { Toast } from './Toast.js';

const GAP = 6;

/**
 * Notices, those in `children` included, and the mini player.
 * It takes its own height in the layout, so it covers no content.
 * Only the focused screen's dock shows notices, so that each is announced once.
 */
export function Dock({ children }) {
  const isFocused = useIsFocused();
  const hasVerse = usePlaybackState(({ status }) => status !== 'idle');
  return (
    <View style={styles.dock}>
      {isFocused && (
        <>
          <StorageProblemNotice />
          <Toast />
          <PlaybackNotice />
          <ChapterQuizPrompt />
          {children}
        </>
      )}
      {hasVerse && <MiniPlayer />}
      {/* An empty last child turns the gap into bottom padding only when the dock has content. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { ...contentColumn, gap: GAP, paddingHorizontal: spacing.sm },
});
