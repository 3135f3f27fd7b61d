import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Lotus } from '../../components/art/Lotus.js';
import { Padas } from '../../components/Padas.js';
import { Section } from '../../components/Section.js';
import { useSetting } from '../../context/appModel.js';
import { LanguageScope, useLanguage } from '../../context/LanguageScope.js';
import { getMeaning, getVerse } from '../../data/verses.js';
import { insertTransliterationBreaks } from '../../engine/transliterationBreaks.js';
import { colors } from '../../theme/colors.js';
import { contentColumn } from '../../theme/layout.js';
import { spacing } from '../../theme/spacing.js';
import { WordCells } from './WordCells.js';

function groupPadasBySpeaker({ speaker, firstLineSpeaker, padas }) {
  if (!firstLineSpeaker) return [{ speaker, padas }];
  return [
    { speaker: firstLineSpeaker, padas: padas.slice(0, 2) },
    { speaker, padas: padas.slice(2) },
  ];
}

// Memoised, so that turning a page does not render its neighbours again.
const VerseContent = memo(function VerseContent({ verseId }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const textScale = useSetting('textScale');
  const verse = getVerse(verseId);

  return (
    <>
      {groupPadasBySpeaker(verse).map(({ speaker, padas }) => (
        <View key={speaker} style={styles.speech}>
          <AppText variant="label" color="accentText" align="center">
            {t('reader.speakerSays', { speaker: t(`speakers.${speaker}`) })}
          </AppText>
          <Padas padas={padas} color="primaryDark" scale={textScale} />
        </View>
      ))}
      <AppText variant="transliteration" color="textMuted" align="center" scale={textScale}>
        {insertTransliterationBreaks(verse.padas.map((pada) => pada.iast).join('\n'))}
      </AppText>
      <View style={styles.ornament}>
        <View style={styles.rule} />
        <Lotus width={30} fillColor={colors.readerBackground} />
        <View style={styles.rule} />
      </View>
      <AppText variant="meaning" scale={textScale} style={styles.meaning}>
        {getMeaning(verse, language)}
      </AppText>
      <Section title={t('reader.wordByWord')}>
        <WordCells words={verse.words} textScale={textScale} />
      </Section>
    </>
  );
});

export function VersePage({ verseId, isCurrent }) {
  // A neighbouring page fills in a background render, after the current page has been shown.
  const isFilled = useDeferredValue(true, isCurrent) || isCurrent;
  return (
    <ScrollView tabIndex={isCurrent ? 0 : -1} contentContainerStyle={styles.page}>
      <LanguageScope isVisible={isCurrent}>{isFilled && <VerseContent verseId={verseId} />}</LanguageScope>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...contentColumn, gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
  speech: { gap: spacing.sm },
  ornament: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xxl },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  meaning: { marginBottom: spacing.sm },
});
