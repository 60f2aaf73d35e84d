import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { goBack } from '@/navigation/goBack';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Asks before the screen is removed while `isDirty`. Returns `leaveScreen`, which navigates once
 * without asking, for use after a save or a deletion.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingRef = useRef(false);

  const confirmLeaving = async () => isLeavingRef.current || confirmDiscard();

  usePreventRemove(isDirty, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function leaveScreen(navigate: () => void = goBack): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigate();
  };
}
