import { router } from 'expo-router';

import { getErrorCode } from '@/domain/errors';
import { routes } from '@/navigation/routes';
import { useDiscardExpiredSessionMutation } from '@/store/api/accountApi';

import { useSnackbar } from './useSnackbar';

/** Returns a function that shows a request's error, and returns to sign-in if it was a 401. */
export function useShowRequestError() {
  const { showError } = useSnackbar();
  const [discardExpiredSession] = useDiscardExpiredSessionMutation();

  return function showRequestError(error: unknown): void {
    showError(error);
    if (getErrorCode(error) !== 'unauthorized') return;
    void discardExpiredSession();
    router.navigate(routes.signIn);
  };
}
