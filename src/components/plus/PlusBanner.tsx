import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useSubscriptionStatus } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';

import { PlusGradient } from './PlusGradient';

/** Leads to the paywall; a subscriber does not see it. */
export function PlusBanner() {
  const { t } = useTranslation();
  if (useSubscriptionStatus().isSubscriber) return null;

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(routes.paywall())}
      className="min-h-[72px] flex-row items-center gap-3 overflow-hidden rounded-card bg-accent p-4 active:opacity-80"
    >
      <PlusGradient />
      <Icon name="crown-outline" size={28} color="onAccent" />
      <View className="flex-1">
        <Text variant="heading" color="onAccent">
          {t('plus.name')}
        </Text>
        <Text variant="secondary" color="onAccent">
          {t('plus.summary')}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="onAccent" />
    </Pressable>
  );
}
