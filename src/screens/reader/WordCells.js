import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SanskritText } from '../../components/SanskritText.js';
import { getGloss } from '../../data/verses.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

export function WordCells({ words, language, textScale }) {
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
          <AppText variant="control" align="center" scale={textScale}>
            {getGloss(word, language)}
          </AppText>
        </View>
      ))}
      <View style={styles.lastRowFiller} />
    </View>
  );
}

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
