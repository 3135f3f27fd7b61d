import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Covers a screen that has just opened, as its last child. Otherwise the second half of a double tap on
 * the previous screen could answer the first question or close the results.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native drops a view that draws nothing unless it is marked as not collapsable.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
