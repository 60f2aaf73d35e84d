import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PlusPill } from '@/components/plus/PlusPill';
import { useHasFeature } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

import { useLastBackup } from './useLastBackup';

/** Opens for everyone, so that sign-out and account deletion stay reachable after a lapse. */
export function BackupRow() {
  const { t } = useTranslation();
  const lastBackup = useLastBackup();
  const hasBackupFeature = useHasFeature('backup');
  const isRunning = useAppSelector((state) => state.backup.status === 'running');
  const ageText = lastBackup === null && hasBackupFeature ? t('backup.never') : lastBackup?.ageText;

  return (
    <ListRow
      leading={<IconTile icon="cloud-upload-outline" tone="info" />}
      title={t('backup.rowTitle')}
      value={isRunning ? t('backup.running.backup') : ageText}
      trailing={<PlusPill feature="backup" />}
      onPress={() => router.push(routes.backup)}
    />
  );
}
