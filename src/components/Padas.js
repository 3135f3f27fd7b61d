import { View } from 'react-native';
import { spacing } from '../theme/spacing.js';
import { SanskritText } from './SanskritText.js';

/** Centred padas in Devanagari, one a line, for a page with `spacing.xl` of padding on each side. */
export function Padas({ padas, color, scale }) {
  return (
    <View accessible>
      {padas.map((pada, index) => (
        <SanskritText
          key={index}
          variant="verse"
          align="center"
          color={color}
          scale={scale}
          horizontalInset={2 * spacing.xl}
        >
          {pada.devanagari}
        </SanskritText>
      ))}
    </View>
  );
}
