import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSetBiometricsEnabledMutation } from '@/store/api/passcodeApi';
import { useAppSelector } from '@/store/hooks';
import { selectPasscodeSettings } from '@/store/lockSlice';

import type { PasscodeAction } from './PasscodeFlow';
import { useBiometrics } from './useBiometrics';

/** The settings of an existing passcode. None of them needs a subscription. */
export function PasscodeSettings({ onStart }: { onStart: (action: PasscodeAction) => void }) {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();
  const { isBiometricsEnabled } = useAppSelector(selectPasscodeSettings);
  const biometrics = useBiometrics();
  const [setBiometricsEnabled] = useSetBiometricsEnabledMutation();

  const toggleBiometrics = useAction(async (isEnabled: boolean) => {
    if (isEnabled && !(await biometrics?.authenticate())) {
      return showWarning(t('passcode.biometrics.notConfirmed'));
    }
    await setBiometricsEnabled(isEnabled).unwrap();
  });

  return (
    <>
      <Card className="flex-row items-center gap-3">
        <IconTile icon="shield-check-outline" tone="success" size={48} />
        <View className="flex-1">
          <Text variant="heading">{t('passcode.onTitle')}</Text>
          <Text variant="secondary" color="muted">
            {t('passcode.explanation')}
          </Text>
        </View>
      </Card>
      <ListCard>
        {biometrics && (
          <SwitchRow
            leading={<IconTile icon={biometrics.icon} tone="info" />}
            title={biometrics.label}
            value={isBiometricsEnabled}
            onChange={toggleBiometrics.run}
          />
        )}
        <ListRow
          leading={<IconTile icon="lock-reset" tone="accent" />}
          title={t('passcode.actions.change')}
          onPress={() => onStart('change')}
        />
        <ListRow
          leading={<IconTile icon="lock-open-variant-outline" tone="danger" />}
          title={t('passcode.actions.remove')}
          titleColor="danger"
          onPress={() => onStart('remove')}
        />
      </ListCard>
      <Text variant="secondary" color="muted" className="px-1">
        {t('passcode.privacyNote')}
      </Text>
    </>
  );
}
