import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../components/ErrorBoundary.js';
import { LanguageScope } from '../context/LanguageScope.js';

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, ...(isMotionReduced && { animation: 'none' }) };
}

function ScreenLayout({ navigation, children }) {
  return (
    <LanguageScope isVisible={useIsFocused()}>
      <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </ErrorBoundary>
    </LanguageScope>
  );
}

export function renderScreenLayout(layoutProps) {
  return <ScreenLayout {...layoutProps} />;
}
