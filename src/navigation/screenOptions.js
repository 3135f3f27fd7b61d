import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../components/ErrorBoundary.js';

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, ...(isMotionReduced && { animation: 'none' }) };
}

export function renderScreenLayout({ navigation, children }) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>
  );
}
