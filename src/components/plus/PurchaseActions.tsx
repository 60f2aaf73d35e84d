import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { useAdapters } from '@/hooks/useAdapters';
import type { Tone } from '@/theme/colors';

import { usePurchase, type PurchaseProblem } from './usePurchase';

type NoticeKind = PurchaseProblem | 'pending' | 'unavailable';

const NOTICE_STYLES: Record<NoticeKind, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'info', icon: 'clock-outline' },
  cancelled: { tone: 'info', icon: 'information-outline' },
  nothingToRestore: { tone: 'info', icon: 'information-outline' },
  unavailable: { tone: 'info', icon: 'information-outline' },
  offline: { tone: 'accent', icon: 'wifi-off' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

function PurchaseNotice({ kind }: { kind: NoticeKind }) {
  const { t } = useTranslation();
  const message = t(kind === 'offline' ? 'errors.offline' : `plus.notices.${kind}`);

  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return <Notice {...NOTICE_STYLES[kind]} message={message} />;
}

/** Subscribe and Restore purchases, with the outcome of the latest request. */
export function PurchaseActions() {
  const { t } = useTranslation();
  const { canPurchase } = useAdapters().billing;
  const { sendRequest, pendingRequest, problem } = usePurchase();
  const noticeKind = pendingRequest ? 'pending' : problem;

  return (
    <View className="gap-2">
      {!canPurchase && <PurchaseNotice kind="unavailable" />}
      {noticeKind && <PurchaseNotice kind={noticeKind} />}
      <Button
        label={t('plus.subscribe')}
        isLoading={pendingRequest === 'purchase'}
        isDisabled={!canPurchase || pendingRequest === 'restore'}
        onPress={() => sendRequest('purchase')}
      />
      <Button
        variant="text"
        label={t('plus.restore')}
        isLoading={pendingRequest === 'restore'}
        isDisabled={!canPurchase || pendingRequest === 'purchase'}
        onPress={() => sendRequest('restore')}
      />
    </View>
  );
}
