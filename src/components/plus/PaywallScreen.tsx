import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { PAID_FEATURES } from '@/domain/subscription';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSubscriptionStatus } from '@/hooks/useSubscription';
import { goBack } from '@/navigation/goBack';

import { FeatureList } from './FeatureList';
import { PlusEmblem } from './PlusEmblem';
import { PurchaseActions } from './PurchaseActions';

const featureParam = z.enum(PAID_FEATURES).optional().catch(undefined);

export function PaywallScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { feature } = useRouteParams({ feature: featureParam });
  const { isSubscriber } = useSubscriptionStatus();
  const emblemSize = useIsShortWindow() ? 72 : 116;
  const offerLead = t(feature ? `plus.features.${feature}.lead` : 'plus.defaultLead');

  return (
    <Screen>
      <View className="items-start px-2" style={{ paddingTop: top + 6 }}>
        <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      </View>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-4">
        <View className="items-center gap-1">
          <PlusEmblem icon={isSubscriber ? 'check-bold' : 'crown-outline'} size={emblemSize} />
          <Text role="heading" variant="title" className="pt-3 text-center">
            {t(isSubscriber ? 'plus.subscribed.title' : 'plus.name')}
          </Text>
          <Text color="muted" className="text-center">
            {isSubscriber ? t('plus.subscribed.lead') : offerLead}
          </Text>
        </View>
        <FeatureList firstFeature={feature} />
        {!isSubscriber && (
          <Text variant="secondary" color="muted" className="text-center">
            {t('plus.alwaysFree')}
          </Text>
        )}
      </ScrollView>
      <View className="px-4 pt-2" style={{ paddingBottom: bottom + 12 }}>
        {isSubscriber ? (
          <Button label={t('plus.continue')} onPress={goBack} />
        ) : (
          <PurchaseActions />
        )}
      </View>
    </Screen>
  );
}
