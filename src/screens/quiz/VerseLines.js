import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SanskritText } from '../../components/SanskritText.js';
import { spacing } from '../../theme/spacing.js';
import { insertTransliterationBreaks } from '../../engine/transliterationBreaks.js';

// The screen's and the card's padding on both sides, and an option's status icon.
const HORIZONTAL_INSET = 4 * spacing.lg + spacing.xxl;

/** Two padas on one row where they fit, and otherwise on a row each. A word that spans them stays joined. */
function DevanagariLine({ padas, align, color, textStyle }) {
  const isSplitInsideWord = padas[0].devanagari.endsWith('-');
  return (
    <View style={[styles.line, align === 'center' && styles.centered, !isSplitInsideWord && styles.spaced]}>
      {padas.map((pada, index) => (
        <SanskritText
          key={index}
          horizontalInset={HORIZONTAL_INSET}
          align={align}
          color={color}
          style={[styles.pada, textStyle]}
        >
          {pada.devanagari.replace(/-$/, '')}
        </SanskritText>
      ))}
    </View>
  );
}

/** Shows two or four `padas` in Devanagari. In English their transliteration follows, one pada a row. */
export function VerseLines({ padas, language, align, color, transliterationColor = color, textStyle }) {
  const lines = [padas.slice(0, 2), padas.slice(2)].filter((line) => line.length > 0);
  return (
    <View>
      {lines.map((line, index) => (
        <DevanagariLine key={index} padas={line} align={align} color={color} textStyle={textStyle} />
      ))}
      {language === 'en' && (
        <AppText
          variant="control"
          face="italic"
          align={align}
          color={transliterationColor}
          style={[styles.transliteration, textStyle]}
        >
          {insertTransliterationBreaks(padas.map((pada) => pada.iast).join('\n'))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  spaced: { columnGap: spacing.xs },
  pada: { maxWidth: '100%' },
  transliteration: { marginTop: spacing.xs },
});
