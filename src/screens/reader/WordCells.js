import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SanskritText } from '../../components/SanskritText.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { getGloss } from '../../data/verses.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

// The glosses alone depend on the language, so a language change renders nothing else in the cells.
function Gloss({ word, textScale }) {
  return (
    <AppText variant="control" align="center" scale={textScale}>
      {getGloss(word, useLanguage())}
    </AppText>
  );
}

export const WordCells = memo(function WordCells({ words, textScale }) {
  return (
    <View style={styles.cells}>
      {words.map((word, index) => (
        <View key={index} accessible style={styles.cell}>
          <SanskritText align="center" scale={textScale} horizontalInset={2 * (spacing.xl + spacing.md)}>
            {word.devanagari}
          </SanskritText>
          <AppText variant="control" face="italic" color="accentText" align="center" scale={textScale}>
            {word.sa}
          </AppText>
          <Gloss word={word} textScale={textScale} />
        </View>
      ))}
      <View style={styles.lastRowFiller} />
    </View>
  );
});

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.screenBackground,
  },
  // Takes the last row's spare width, so that its cells keep their natural size.
  lastRowFiller: { flexGrow: 1000 },
});
