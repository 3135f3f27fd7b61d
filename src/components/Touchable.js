import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout.js';

/** The base of every control: a role, the minimum touch size and a pressed state. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
