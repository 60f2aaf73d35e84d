import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { calculatePercent } from '@/domain/transferProgress';
import { useHasFeature } from '@/hooks/useSubscription';
import { useHasRecordsQuery } from '@/store/api/recordPresenceApi';
import { useAppSelector } from '@/store/hooks';
import { cancelTransfer } from '@/store/transferThunks';

import { KeepAwake } from './KeepAwake';
import { useLastBackup } from './useLastBackup';
import { useBackupAction } from './useTransferActions';

function DueBackupNotice({ ageText }: { ageText: string }) {
  const { t } = useTranslation();
  const transfer = useAppSelector((state) => state.backup);
  const backupAction = useBackupAction();

  if (transfer.status === 'running') {
    const percent = calculatePercent(transfer.progress);
    return (
      <>
        <KeepAwake />
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          message={`${t(`backup.running.${transfer.kind}`)} ${percent}%`}
          action={{ label: t('common.cancel'), onPress: cancelTransfer }}
        />
      </>
    );
  }
  if (transfer.status === 'failed' && transfer.kind === 'backup') {
    return (
      <Notice
        tone="danger"
        icon="cloud-alert-outline"
        message={t(`errors.${transfer.errorCode}`)}
        action={{ label: t('backup.reminderAction'), onPress: backupAction.run }}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      message={t('backup.lastBackup', { age: ageText })}
      action={{ label: t('backup.reminderAction'), onPress: backupAction.run }}
    />
  );
}

/** Offers a subscriber a one-tap backup once the last one is due, unless the phone is empty. */
export function BackupReminder() {
  const lastBackup = useLastBackup();
  const hasBackupFeature = useHasFeature('backup');
  const isDue = hasBackupFeature && lastBackup?.isDue;
  const { data: hasRecords } = useHasRecordsQuery(undefined, { skip: !isDue });
  return isDue && hasRecords ? <DueBackupNotice ageText={lastBackup.ageText} /> : null;
}
