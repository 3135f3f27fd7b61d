import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../src/theme/colors.js';

/** Puts a strip above the app that says its audio is not recitation. */
export function TestToneFrame({ children }) {
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.strip}>
        <Text style={styles.text}>Development: you will hear test tones, not recitation</Text>
      </SafeAreaView>
      <View style={styles.app}>{children}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.onPrimaryAccent },
  text: { padding: 3, fontSize: 12, textAlign: 'center', color: colors.primaryDark },
  app: { flex: 1 },
});
