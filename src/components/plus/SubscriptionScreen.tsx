import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/layout/Screen';
import { toLocalDate } from '@/domain/date';
import { getSubscriptionState, type SubscriptionStatus } from '@/domain/subscription';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useSubscriptionStatus } from '@/hooks/useSubscription';

import { FeatureList } from './FeatureList';
import { PlusEmblem } from './PlusEmblem';
import { PurchaseActions } from './PurchaseActions';

const STATE_TONES = { free: 'neutral', active: 'success', lapsed: 'danger' } as const;

function PlanCard({ status }: { status: SubscriptionStatus }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const state = getSubscriptionState(status);

  function getSummary(): string {
    if (status.expiresAt === null) {
      return t(state === 'free' ? 'plus.subscription.freeSummary' : 'plus.summary');
    }
    const date = formatDate(toLocalDate(new Date(status.expiresAt)), 'full');
    return t(`plus.subscription.${state === 'active' ? 'activeUntil' : 'endedOn'}`, { date });
  }

  return (
    <Card className="flex-row items-center gap-4">
      <PlusEmblem icon={state === 'free' ? 'storefront-outline' : 'crown-outline'} size={68} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading">
            {t(state === 'free' ? 'plus.subscription.freePlan' : 'plus.name')}
          </Text>
          <Pill tone={STATE_TONES[state]} label={t(`plus.subscription.states.${state}`)} />
        </View>
        <Text variant="secondary" color="muted">
          {getSummary()}
        </Text>
      </View>
    </Card>
  );
}

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const status = useSubscriptionStatus();
  const state = getSubscriptionState(status);

  return (
    <Screen>
      <StackHeader title={t('plus.subscription.title')} />
      <ScreenScrollView>
        <PlanCard status={status} />
        {state === 'lapsed' && (
          <Notice
            tone="info"
            icon="shield-check-outline"
            message={t('plus.subscription.lapsedNote')}
          />
        )}
        <Section title={t(`plus.subscription.${state === 'active' ? 'included' : 'notIncluded'}`)}>
          <FeatureList />
        </Section>
        {state === 'active' && (
          <Text variant="secondary" color="muted" className="px-1">
            {t('plus.subscription.activeNote')}
          </Text>
        )}
      </ScreenScrollView>
      {state !== 'active' && (
        <ScreenFooter>
          <View className="flex-1">
            <PurchaseActions />
          </View>
        </ScreenFooter>
      )}
    </Screen>
  );
}
