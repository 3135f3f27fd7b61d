import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors.js';

/** A modal layer over a dimmed backdrop. A tap outside `children` or Android's back button calls `onClose`. */
export function Overlay({ label, onClose, style, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.layer, style]} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.backdrop },
});
