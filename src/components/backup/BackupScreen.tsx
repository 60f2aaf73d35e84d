import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import type { SnapshotSummary } from '@/adapters/backend';
import { AccountSection } from '@/components/account/AccountSection';
import { NoServerState } from '@/components/account/NoServerState';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ReminderPermissionNotice } from '@/components/reminder/ReminderPermissionNotice';
import { useAdapters } from '@/hooks/useAdapters';
import { useSnackbar } from '@/hooks/useSnackbar';
import { routes } from '@/navigation/routes';
import { useGetAccountEmailQuery } from '@/store/api/accountApi';
import { useAppSelector } from '@/store/hooks';

import { BackupStatusCard } from './BackupStatusCard';
import { RetainedSection } from './RetainedSection';
import { SnapshotList } from './SnapshotList';
import { TransferCard } from './TransferCard';
import { useSuggestedSnapshot } from './useSuggestedSnapshot';

interface BackupOverviewProps {
  isBackingUp: boolean;
  suggestedSnapshot: SnapshotSummary | undefined;
}

function BackupOverview({ isBackingUp, suggestedSnapshot }: BackupOverviewProps) {
  const { t } = useTranslation();
  const emailQuery = useGetAccountEmailQuery();
  const email = emailQuery.data;

  return (
    <ScreenScrollView>
      {isBackingUp ? <TransferCard /> : <BackupStatusCard suggestedSnapshot={suggestedSnapshot} />}
      <ReminderPermissionNotice />
      <RetainedSection isDisabled={isBackingUp} />
      <Section title={t('backup.list.title')}>
        <QueryState query={emailQuery} skeleton={<Skeleton rowCount={2} />}>
          {() =>
            email ? <SnapshotList email={email} isDisabled={isBackingUp} /> : <SignInPrompt />
          }
        </QueryState>
      </Section>
      {email && <AccountSection email={email} isDisabled={isBackingUp} />}
    </ScreenScrollView>
  );
}

/** Holds the owner here, because edits made during a restore would go to the data being replaced. */
function RestoreInProgress() {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();
  usePreventRemove(true, () => showWarning(t('backup.duringRestore.leaveWarning')));

  return (
    <ScreenScrollView>
      <TransferCard />
      <EmptyState
        icon="cloud-download-outline"
        title={t('backup.duringRestore.title')}
        message={t('backup.duringRestore.message')}
      />
    </ScreenScrollView>
  );
}

function BackupContent() {
  const { t } = useTranslation();
  const { apiUrl } = useAdapters();
  const runningKind = useAppSelector(({ backup }) =>
    backup.status === 'running' ? backup.kind : null,
  );
  // Subscribed here, the snapshot list stays cached through a restore, for a retry after a failure.
  const suggestedSnapshot = useSuggestedSnapshot();

  if (apiUrl === undefined) {
    return (
      <NoServerState title={t('backup.unavailable')}>
        <Button
          variant="secondary"
          label={t('other.dataTransfer')}
          onPress={() => router.push(routes.dataTransfer)}
        />
      </NoServerState>
    );
  }
  if (runningKind === 'restore') return <RestoreInProgress />;
  return (
    <BackupOverview isBackingUp={runningKind === 'backup'} suggestedSnapshot={suggestedSnapshot} />
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <BackupContent />
    </Screen>
  );
}
