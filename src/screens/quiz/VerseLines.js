import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { SanskritText } from '../../components/SanskritText.js';
import { spacing } from '../../theme/spacing.js';

// The screen's and the card's padding on both sides, and an option's status icon.
const HORIZONTAL_INSET = 4 * spacing.lg + spacing.xxl;

/** Two padas on one row where they fit, and otherwise on a row each, so that no word is left alone. */
function HalfVerse({ texts: [firstText, secondText], TextComponent, align, textStyle, ...textProps }) {
  const isSplitInsideWord = firstText.endsWith('-');
  return (
    <View style={[styles.line, align === 'center' && styles.centered, !isSplitInsideWord && styles.spaced]}>
      {[firstText.replace(/-$/, ''), secondText].map((text, index) => (
        <TextComponent key={index} align={align} style={[styles.pada, textStyle]} {...textProps}>
          {text}
        </TextComponent>
      ))}
    </View>
  );
}

/** Shows two or four `padas` in Devanagari. In English their transliteration follows. */
export function VerseLines({ padas, language, align, color, transliterationColor, textStyle }) {
  const halfVerses = [padas.slice(0, 2), padas.slice(2)].filter((halfVerse) => halfVerse.length > 0);
  return (
    <View style={styles.scripts}>
      <View>
        {halfVerses.map((halfVerse, index) => (
          <HalfVerse
            key={index}
            texts={halfVerse.map((pada) => pada.devanagari)}
            TextComponent={SanskritText}
            horizontalInset={HORIZONTAL_INSET}
            align={align}
            color={color}
            textStyle={textStyle}
          />
        ))}
      </View>
      {language === 'en' && (
        <View>
          {halfVerses.map((halfVerse, index) => (
            <HalfVerse
              key={index}
              texts={halfVerse.map((pada) => pada.iast)}
              TextComponent={AppText}
              variant="control"
              face="italic"
              align={align}
              color={transliterationColor}
              textStyle={textStyle}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scripts: { gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  spaced: { columnGap: spacing.xs },
  pada: { maxWidth: '100%' },
});
