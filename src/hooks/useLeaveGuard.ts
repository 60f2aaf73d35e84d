import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/navigation/goBack';

import { useDialog } from './useDialog';

/**
 * Asks before the screen is removed while `isDirty`. Returns `leaveScreen`, which navigates once
 * without asking, for use after a save or a deletion.
 */
export function useLeaveGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const isLeavingRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return (
      isLeavingRef.current ||
      requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      })
    );
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function leaveScreen(navigate: () => void = goBack): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigate();
  };
}
