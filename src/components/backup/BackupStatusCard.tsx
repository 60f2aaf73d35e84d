import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SnapshotSummary } from '@/adapters/backend';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { useHasFeature } from '@/hooks/useSubscription';
import { useAppSelector } from '@/store/hooks';

import { CardHeading } from './CardHeading';
import { useFormatInstant } from './useFormatInstant';
import { useLastBackup } from './useLastBackup';
import { useBackupAction, useRestoreAction } from './useTransferActions';

interface BackupStatusProps {
  suggestedSnapshot: SnapshotSummary | undefined;
}

function StatusHeading({ suggestedSnapshot }: BackupStatusProps) {
  const { t } = useTranslation();
  const { formatFullInstant } = useFormatInstant();
  const lastBackup = useLastBackup();

  if (suggestedSnapshot) {
    return (
      <CardHeading
        icon="cloud-download-outline"
        tone="info"
        title={t('backup.suggestion.title')}
        subtitle={t('backup.suggestion.message', {
          instant: formatFullInstant(new Date(suggestedSnapshot.createdAt)),
        })}
      />
    );
  }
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

  if (transfer.status === 'failed') {
    const lines = [t(`errors.${transfer.errorCode}`), t(`backup.afterFailure.${transfer.kind}`)];
    return <Notice tone="danger" icon="alert-circle-outline" message={lines.join('\n')} />;
  }
  if (transfer.status === 'succeeded' && transfer.missingPhotoCount > 0) {
    const message = t('backup.missingPhotos', { count: transfer.missingPhotoCount });
    return <Notice tone="accent" icon="image-off-outline" message={message} />;
  }
  return null;
}

export function BackupStatusCard({ suggestedSnapshot }: BackupStatusProps) {
  const { t } = useTranslation();
  const hasBackupFeature = useHasFeature('backup');
  const backupAction = useBackupAction();
  const restoreAction = useRestoreAction();

  return (
    <Card className="gap-4">
      <StatusHeading suggestedSnapshot={suggestedSnapshot} />
      <OutcomeNotice />
      {!hasBackupFeature && (
        <Notice tone="accent" icon="crown-outline" message={t('backup.needsPlus')} />
      )}
      <View className="gap-2">
        {suggestedSnapshot && (
          <Button
            label={t('backup.suggestion.action')}
            onPress={() => restoreAction.run(suggestedSnapshot)}
          />
        )}
        <Button
          variant={suggestedSnapshot ? 'secondary' : 'primary'}
          label={t('backup.backUpNow')}
          onPress={backupAction.run}
        />
      </View>
    </Card>
  );
}
