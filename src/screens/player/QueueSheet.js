import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { QueueRow } from '../../components/playback/QueueRow.js';
import { Sheet } from '../../components/Sheet.js';
import { useAppModel } from '../../context/appModel.js';
import { getQueueVerseIds } from '../../engine/playback/queue.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/spacing.js';

const ROW_TEXT_HEIGHT = 52;

export function QueueSheet({ currentVerseId, mood, onClose }) {
  const { t } = useTranslation();
  const { playback } = useAppModel();
  const verseIds = getQueueVerseIds(mood);
  // A mood playlist is short enough to show from its start.
  const [initialIndex] = useState(mood ? 0 : Math.max(0, verseIds.indexOf(currentVerseId) - 1));
  // A fixed row height lets the list open at any of the 701 verses without measuring the rows above it.
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * useWindowDimensions().fontScale) + 2 * spacing.md;

  function playVerse(verseId) {
    playback.play({ verseId, mood });
    onClose();
  }

  return (
    <Sheet isTall title={t('player.queue')} onClose={onClose}>
      <FlatList
        data={verseIds}
        keyExtractor={(verseId) => verseId}
        initialScrollIndex={initialIndex}
        getItemLayout={(data, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
        windowSize={5}
        renderItem={({ item: verseId }) => (
          <QueueRow
            verseId={verseId}
            mood={mood}
            meaningLineCount={1}
            onPress={() => playVerse(verseId)}
            style={[styles.row, { height: rowHeight }]}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.separator },
});
