import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { useHasFeature } from '@/hooks/useSubscription';
import { useAppSelector } from '@/store/hooks';

import { CardHeading } from './CardHeading';
import { useFormatInstant } from './useFormatInstant';
import { useLastBackup } from './useLastBackup';
import { useBackupAction } from './useTransferActions';

function StatusHeading() {
  const { t } = useTranslation();
  const { formatFullInstant } = useFormatInstant();
  const lastBackup = useLastBackup();

  if (!lastBackup) {
    return (
      <CardHeading
        icon="cloud-upload-outline"
        tone="info"
        title={t('backup.intro.title')}
        subtitle={t('backup.intro.message')}
      />
    );
  }
  return (
    <CardHeading
      icon={lastBackup.isDue ? 'cloud-clock-outline' : 'cloud-check-outline'}
      tone={lastBackup.isDue ? 'accent' : 'success'}
      title={t('backup.lastBackup', { age: lastBackup.ageText })}
      subtitle={formatFullInstant(lastBackup.instant)}
    />
  );
}

/** Keeps what went wrong in the latest transfer on screen after its snackbar has gone. */
function OutcomeNotice() {
  const { t } = useTranslation();
  const transfer = useAppSelector((state) => state.backup);

  // Sign-in has already answered a 401.
  if (transfer.status === 'failed' && transfer.errorCode !== 'unauthorized') {
    const lines = [t(`errors.${transfer.errorCode}`), t(`backup.afterFailure.${transfer.kind}`)];
    return <Notice tone="danger" icon="alert-circle-outline" message={lines.join('\n')} />;
  }
  if (transfer.status === 'succeeded' && transfer.missingPhotoCount > 0) {
    const message = t('backup.missingPhotos', { count: transfer.missingPhotoCount });
    return <Notice tone="accent" icon="image-off-outline" message={message} />;
  }
  return null;
}

export function BackupStatusCard() {
  const { t } = useTranslation();
  const hasBackupFeature = useHasFeature('backup');
  const backupAction = useBackupAction();

  return (
    <Card className="gap-4">
      <StatusHeading />
      <OutcomeNotice />
      {!hasBackupFeature && (
        <Notice tone="accent" icon="crown-outline" message={t('backup.needsPlus')} />
      )}
      <Button label={t('backup.backUpNow')} onPress={backupAction.run} />
    </Card>
  );
}
