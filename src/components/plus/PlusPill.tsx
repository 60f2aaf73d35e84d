import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/common/Pill';
import type { PaidFeature } from '@/domain/subscription';
import { useHasFeature } from '@/hooks/useSubscription';

/** Marks a control whose `feature` is locked; renders nothing once it is unlocked. */
export function PlusPill({ feature }: { feature: PaidFeature }) {
  const { t } = useTranslation();
  return useHasFeature(feature) ? null : <Pill tone="accent" label={t('plus.pill')} />;
}
