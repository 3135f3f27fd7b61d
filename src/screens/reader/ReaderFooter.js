import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Footer } from '../../components/Screen.js';
import { Touchable } from '../../components/Touchable.js';
import { usePlaybackState } from '../../context/appModel.js';
import { selectIsCurrentVerse } from '../../stores/playbackSelectors.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/spacing.js';

function PageButton({ isForward = false, text, label, onPress }) {
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.pageButton, isForward && styles.forwardButton]}
    >
      <Icon name={isForward ? 'chevron-right' : 'chevron-left'} size={26} color="textMuted" />
      <AppText variant="control" color="textMuted" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </Touchable>
  );
}

export function ReaderFooter({ page }) {
  const { t } = useTranslation();
  const { verseIds, index, isEndPage, ordinal } = page;
  const isInPlayer = usePlaybackState((state) => selectIsCurrentVerse(state, page));

  return (
    <Footer style={styles.footer} contentStyle={styles.row}>
      <View style={styles.side}>
        {index > 0 && (
          <PageButton
            text={verseIds[index - 1]}
            label={t('reader.previousVerse')}
            onPress={() => page.turnToPage(index - 1)}
          />
        )}
      </View>
      {isInPlayer || isEndPage ? (
        <AppText variant="caption" color="textMuted">{`${ordinal.number} / ${ordinal.total}`}</AppText>
      ) : (
        <Button icon="play" label={t('reader.listen')} onPress={page.playPage} />
      )}
      <View style={styles.side}>
        {!isEndPage && (
          <PageButton
            isForward
            text={verseIds[index + 1] ?? t('reader.end')}
            label={t('reader.nextVerse')}
            onPress={() => page.turnToPage(index + 1)}
          />
        )}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  side: { flex: 1 },
  pageButton: { flexDirection: 'row', alignItems: 'center' },
  forwardButton: { flexDirection: 'row-reverse' },
});
