import { StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export function TextButton({ label, color = 'accentText', style, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="control" face="semibold" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
