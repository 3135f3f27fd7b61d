import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useAppModel, useSetting } from '../../context/appModel.js';
import { useClipState } from '../../context/useClipState.js';
import { parseVerseId } from '../../data/verseIds.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

const READ_ICON = 'check-bold';
const CACHED_ICON = 'headphones';

export function VerseCell({ verseId, isCurrent, onPress }) {
  const { t } = useTranslation();
  const isRead = useStore(useAppModel().readMarks, (state) => verseId in state.readAtByVerseId);
  const isCached = useClipState(verseId, useSetting('voice')) === 'cached';
  const labelParts = [
    t('common.verse', { verseId }),
    isRead && t('reader.readMark'),
    isCached && t('player.clipState.cached'),
  ];
  const markColor = isCurrent ? 'onPrimaryAccent' : 'accentText';

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isRead && styles.readCell, isCurrent && styles.currentCell]}
    >
      <AppText color={isCurrent ? 'onPrimary' : 'textPrimary'} maxFontSizeMultiplier={1.5}>
        {parseVerseId(verseId).number}
      </AppText>
      <View style={styles.marks}>
        {isRead && <Icon name={READ_ICON} size={12} color={markColor} />}
        {isCached && <Icon name={CACHED_ICON} size={12} color={markColor} />}
      </View>
    </Touchable>
  );
}

export function VerseCellLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend} aria-hidden>
      <Icon name={READ_ICON} size={14} />
      <AppText variant="caption" color="textMuted" style={styles.legendLabel}>
        {t('reader.readMark')}
      </AppText>
      <Icon name={CACHED_ICON} size={14} />
      <AppText variant="caption" color="textMuted">
        {t('player.clipState.cached')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  readCell: { borderColor: colors.border, backgroundColor: colors.accentTint },
  currentCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  marks: { flexDirection: 'row', gap: 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  legendLabel: { marginRight: spacing.md },
});
