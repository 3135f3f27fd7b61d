import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { shadows } from '../theme/shadows.js';
import { Mandala } from './art/Mandala.js';

const GRADIENT = [colors.primaryDark, colors.primary, colors.primaryGradientEnd];

/** The one gradient card of a screen. It has no padding of its own. */
export function HeroCard({ style, children }) {
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        <View style={styles.mandala}>
          <Mandala size={240} opacity={0.18} color={colors.onPrimaryAccent} />
        </View>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.xl, ...shadows.raised },
  card: { overflow: 'hidden', borderRadius: radii.xl },
  mandala: { position: 'absolute', top: -56, right: -80, pointerEvents: 'none' },
});
