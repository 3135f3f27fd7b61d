import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ROSETTE } from '../theme/artwork.js';
import { colors } from '../theme/colors.js';
import { AppText } from './AppText.js';

const SIZE = 40;

export function ChapterBadge({ chapterNumber }) {
  return (
    <View style={styles.badge}>
      <Svg width={SIZE} height={SIZE} viewBox={ROSETTE.viewBox} style={StyleSheet.absoluteFill} aria-hidden>
        <Path d={ROSETTE.path} fill={colors.accentTint} />
      </Svg>
      <AppText
        variant="control"
        face="semibold"
        color="accentText"
        maxFontSizeMultiplier={1.5}
        style={styles.number}
      >
        {chapterNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  number: { position: 'relative' },
});
