import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Intercepts every way of leaving the screen while `isGuarded` is true. `isConfirming` then becomes true
 * until `confirmLeave` completes the navigation or `cancelLeave` drops it.
 */
export function useDiscardGuard(isGuarded) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isGuarded, ({ data }) => setBlockedAction(data.action));

  function confirmLeave() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return { isConfirming: blockedAction !== null, confirmLeave, cancelLeave: () => setBlockedAction(null) };
}
