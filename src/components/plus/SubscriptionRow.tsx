import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getSubscriptionState } from '@/domain/subscription';
import { useSubscriptionStatus } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const state = getSubscriptionState(useSubscriptionStatus());

  return (
    <ListRow
      leading={<IconTile icon="crown-outline" tone="accent" />}
      title={t('plus.subscription.title')}
      value={t(
        state === 'free' ? 'plus.subscription.freePlan' : `plus.subscription.states.${state}`,
      )}
      onPress={() => router.navigate(routes.subscription)}
    />
  );
}
