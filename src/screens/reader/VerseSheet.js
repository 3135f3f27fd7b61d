import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Grid } from '../../components/Grid.js';
import { Sheet } from '../../components/Sheet.js';
import { Touchable } from '../../components/Touchable.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { CHAPTERS, getChapter, getChapterName } from '../../data/chapters.js';
import { getChapterVerseIds, parseVerseId } from '../../data/verseIds.js';
import { colors } from '../../theme/colors.js';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '../../theme/layout.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';
import { ChapterDownload } from './ChapterDownload.js';
import { VerseCell, VerseCellLegend } from './VerseCell.js';

const MIN_COLUMN_WIDTH = 56;
const CHAPTER_PITCH = MIN_TOUCH_SIZE + spacing.sm;

function ChapterStrip({ selectedNumber, onSelect }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onContentSizeChange={() =>
          scrollRef.current.scrollTo({ x: (selectedNumber - 3) * CHAPTER_PITCH, animated: false })
        }
      >
        {CHAPTERS.map(({ number }) => (
          <Touchable
            key={number}
            role="tab"
            aria-label={t('common.chapter', { chapter: number })}
            aria-selected={number === selectedNumber}
            onPress={() => onSelect(number)}
            style={[styles.chapterTab, number === selectedNumber && styles.selectedChapterTab]}
          >
            <AppText
              face="semibold"
              color={number === selectedNumber ? 'onPrimary' : 'accentText'}
              maxFontSizeMultiplier={1.5}
            >
              {number}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

export function VerseSheet({ currentVerseId, onSelect, onClose }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const [chapterNumber, setChapterNumber] = useState(parseVerseId(currentVerseId).chapter);
  const columnCount = Math.floor((Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.lg) / MIN_COLUMN_WIDTH);

  return (
    <Sheet isTall title={t('reader.chooseVerse')} onClose={onClose}>
      <ChapterStrip selectedNumber={chapterNumber} onSelect={setChapterNumber} />
      <ScrollView key={chapterNumber} contentContainerStyle={styles.content}>
        <View>
          <AppText variant="rowTitle">{getChapter(chapterNumber).nameSa}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${t('common.chapter', { chapter: chapterNumber })} · ${getChapterName(chapterNumber, language)}`}
          </AppText>
        </View>
        <ChapterDownload chapterNumber={chapterNumber} />
        <VerseCellLegend />
        <Grid columnCount={columnCount}>
          {getChapterVerseIds(chapterNumber).map((verseId) => (
            <VerseCell
              key={verseId}
              verseId={verseId}
              isCurrent={verseId === currentVerseId}
              onPress={() => onSelect(verseId)}
            />
          ))}
        </Grid>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  chapterTab: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  selectedChapterTab: { backgroundColor: colors.primary },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
