import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above Home. */
export function useGoHome() {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Home', pop: true } }, { pop: true });
}
