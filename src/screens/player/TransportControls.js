import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { PlayPauseButton } from '../../components/playback/PlayPauseButton.js';
import { SeekButton } from '../../components/playback/SeekButton.js';
import { useAppModel } from '../../context/appModel.js';
import { getQueueVerseIds } from '../../engine/playback/queue.js';

const ICON_SIZE = 32;

export function TransportControls({ verseId, mood }) {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const verseIds = getQueueVerseIds(mood);
  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-previous"
        label={t('reader.previousVerse')}
        size={ICON_SIZE}
        color="onPrimary"
        disabled={verseId === verseIds[0]}
        onPress={() => playback.skipToPrevious()}
      />
      <SeekButton size={ICON_SIZE} />
      <PlayPauseButton isFilled size={72} />
      <SeekButton isForward size={ICON_SIZE} />
      <IconButton
        icon="skip-next"
        label={t('reader.nextVerse')}
        size={ICON_SIZE}
        color="onPrimary"
        disabled={verseId === verseIds.at(-1)}
        onPress={() => playback.skipToNext()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
