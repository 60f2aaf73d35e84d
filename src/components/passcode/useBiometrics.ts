import { useTranslation } from 'react-i18next';

import type { BiometricsKind } from '@/adapters/biometrics';
import type { IconName } from '@/components/common/Icon';
import { useAdapters } from '@/hooks/useAdapters';
import { useGetBiometricsKindQuery } from '@/store/api/passcodeApi';

const ICONS: Record<BiometricsKind, IconName> = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
  generic: 'fingerprint',
};

/** Returns undefined on a phone without an enrolled face or finger. */
export function useBiometrics() {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const { data: kind } = useGetBiometricsKindQuery();
  if (!kind) return undefined;

  return {
    icon: ICONS[kind],
    label: t(`passcode.biometrics.${kind}`),
    authenticate: () =>
      biometrics.authenticate({
        promptMessage: t('passcode.biometrics.prompt'),
        cancelLabel: t('common.cancel'),
      }),
  };
}
