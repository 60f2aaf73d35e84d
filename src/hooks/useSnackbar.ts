import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errors';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarRequest {
  kind: 'success' | 'warning' | 'error';
  message: string;
  action?: SnackbarAction;
}

export const SnackbarContext = createContext<((request: SnackbarRequest) => void) | null>(null);

/** Each call replaces the visible snackbar and plays the matching haptic. */
export function useSnackbar() {
  const { t } = useTranslation();
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarHost ancestor');

  return useMemo(
    () => ({
      showSuccess: (message: string, action?: SnackbarAction) =>
        showSnackbar({ kind: 'success', message, action }),
      showWarning: (message: string, action?: SnackbarAction) =>
        showSnackbar({ kind: 'warning', message, action }),
      showError: (error: unknown) =>
        showSnackbar({ kind: 'error', message: t(`errors.${getErrorCode(error)}`) }),
    }),
    [showSnackbar, t],
  );
}
