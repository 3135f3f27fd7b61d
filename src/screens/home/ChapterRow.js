import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ChapterBadge } from '../../components/ChapterBadge.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useChapterReading } from '../../context/useChapterReading.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { getChapterName } from '../../data/chapters.js';
import { getPercent } from '../../engine/progress.js';
import { spacing } from '../../theme/spacing.js';

function ChapterProgress({ readCount, total }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  if (readCount === total) return <Icon name="check-circle" size={24} color="success" />;
  // The chapter's name needs the room more than the verse count does.
  if (readCount === 0 && isNarrow) return null;
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={1.2}>
        {readCount === 0 ? t('home.verseCount', { count: total }) : `${readCount} / ${total}`}
      </AppText>
      {readCount > 0 && <ProgressBar percent={getPercent(readCount, total)} />}
    </View>
  );
}

export function ChapterRow({ chapter }) {
  const { t } = useTranslation();
  const { readCount, openChapter } = useChapterReading(chapter.number);
  const total = chapter.verseCount;
  const name = getChapterName(chapter.number, useLanguage());
  const progressLabel =
    readCount === total ? t('home.chapterFinished') : t('home.readProgress', { readCount, total });

  return (
    <ListRow
      aria-label={`${t('common.chapter', { chapter: chapter.number })}, ${name}, ${progressLabel}`}
      leading={<ChapterBadge chapterNumber={chapter.number} />}
      title={chapter.nameSa}
      subtitle={name}
      trailing={<ChapterProgress readCount={readCount} total={total} />}
      onPress={openChapter}
    />
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 56, gap: spacing.xs },
});
