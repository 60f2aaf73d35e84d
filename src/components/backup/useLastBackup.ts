import { useTranslation } from 'react-i18next';

import { calculateBackupAgeDays, isBackupDue } from '@/domain/backupAge';
import { useToday } from '@/hooks/useClock';
import { useGetLastBackupAtQuery } from '@/store/api/snapshotApi';

/** Returns undefined while loading, and null when no backup is known. */
export function useLastBackup() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: lastBackupAt } = useGetLastBackupAtQuery();
  if (lastBackupAt === undefined || lastBackupAt === null) return lastBackupAt;

  const ageDays = calculateBackupAgeDays(lastBackupAt, today);
  const recentText = [t('common.today'), t('backup.yesterday')][ageDays];
  return {
    instant: new Date(lastBackupAt),
    ageText: recentText ?? t('backup.daysAgo', { dayCount: ageDays }),
    isDue: isBackupDue(ageDays),
  };
}
