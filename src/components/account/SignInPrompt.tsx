import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { assertBackendAvailable } from '@/adapters/backendRequest';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { routes } from '@/navigation/routes';

/** Needs no subscription, so that a former subscriber can still delete the account. */
export function SignInPrompt() {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const signInAction = useAction(async () => {
    await assertBackendAvailable(adapters);
    router.navigate(routes.signIn);
  });

  return (
    <Card>
      <EmptyState
        isCompact
        icon="account-outline"
        title={t('account.prompt.title')}
        message={t('account.prompt.message')}
      >
        <Button variant="secondary" label={t('account.signIn')} onPress={signInAction.run} />
      </EmptyState>
    </Card>
  );
}
