import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PlusPill } from '@/components/plus/PlusPill';
import { useFeatureGate, useHasFeature } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectPasscodeSettings } from '@/store/lockSlice';

/** An existing passcode stays reachable after a lapse. */
export function PasscodeRow() {
  const { t } = useTranslation();
  const { isEnabled } = useAppSelector(selectPasscodeSettings);
  const isReachable = useHasFeature('passcode') || isEnabled;
  const requireFeature = useFeatureGate();

  function openPasscodeScreen() {
    if (isEnabled || requireFeature('passcode')) router.navigate(routes.passcode);
  }

  return (
    <ListRow
      leading={<IconTile icon="lock-outline" tone="danger" />}
      title={t('passcode.title')}
      value={isReachable ? t(isEnabled ? 'passcode.on' : 'passcode.off') : undefined}
      trailing={!isEnabled && <PlusPill feature="passcode" />}
      onPress={openPasscodeScreen}
    />
  );
}
