import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({
  icon,
  label,
  size = 26,
  color = 'textPrimary',
  disabled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
