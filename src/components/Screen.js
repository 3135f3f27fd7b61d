import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors.js';
import { contentColumn } from '../theme/layout.js';
import { spacing } from '../theme/spacing.js';

/** A screen's background, clear of the status bar. The tab bar or a `Footer` clears the home bar. */
export function Screen({ background = 'screenBackground', children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: colors[background] },
      ]}
    >
      {children}
    </View>
  );
}

/** The scrolling content of a screen. It is focusable so that a hardware keyboard can scroll it. */
export function ScrollContent({ contentStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

/** Controls fixed to the bottom of a screen that has no tab bar. */
export function Footer({ style, contentStyle, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[{ paddingBottom: bottom }, style]}>
      <View style={[styles.footer, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...contentColumn, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
  footer: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
