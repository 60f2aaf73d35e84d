import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getUnlockedFeatures, PAID_FEATURES, type PaidFeature } from '@/domain/subscription';
import { useSubscriptionStatus } from '@/hooks/useSubscription';

const FEATURE_ICONS: Record<PaidFeature, IconName> = {
  multiTagFilter: 'tag-multiple-outline',
  reminders: 'bell-outline',
  backup: 'cloud-upload-outline',
  passcode: 'lock-outline',
  noAds: 'eye-off-outline',
};

export function FeatureList({ firstFeature }: { firstFeature?: PaidFeature }) {
  const { t } = useTranslation();
  const unlockedFeatures = getUnlockedFeatures(useSubscriptionStatus());
  const otherFeatures = PAID_FEATURES.filter((feature) => feature !== firstFeature);
  const features = firstFeature ? [firstFeature, ...otherFeatures] : otherFeatures;

  return (
    <ListCard>
      {features.map((feature) => (
        <ListRow
          key={feature}
          leading={<IconTile icon={FEATURE_ICONS[feature]} tone="accent" />}
          title={t(`plus.features.${feature}.title`)}
          subtitle={t(`plus.features.${feature}.description`)}
          trailing={
            unlockedFeatures.includes(feature) && <Icon name="check-circle" color="success" />
          }
        />
      ))}
    </ListCard>
  );
}
