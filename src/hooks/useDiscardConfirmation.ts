import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';

/** Returns a function that resolves to true when the owner agrees to lose unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();

  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
