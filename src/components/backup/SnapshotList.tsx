import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getAppConfig } from '@/adapters/appConfig';
import type { SnapshotSummary } from '@/adapters/backend';
import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { formatByteSize } from '@/domain/byteSize';
import { getErrorCode } from '@/domain/errors';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useShowRequestError } from '@/hooks/useShowRequestError';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useDeleteSnapshotMutation, useListSnapshotsQuery } from '@/store/api/snapshotApi';

import { RestorableRow } from './RestorableRow';
import { useFormatInstant } from './useFormatInstant';
import { useRestoreAction } from './useTransferActions';

function SnapshotRows({
  snapshots,
  isDisabled,
}: {
  snapshots: SnapshotSummary[];
  isDisabled: boolean;
}) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { showSuccess } = useSnackbar();
  const showRequestError = useShowRequestError();
  const { formatFullInstant, formatShortInstant } = useFormatInstant();
  const [deleteSnapshot, deletion] = useDeleteSnapshotMutation();
  const restoreAction = useRestoreAction();
  const { schemaVersion } = getAppConfig();

  const deleteAction = useAction(async ({ id, createdAt }: SnapshotSummary) => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.deleteDialog.title'),
      message: t('backup.deleteDialog.message', {
        instant: formatFullInstant(new Date(createdAt)),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSnapshot(id)
      .unwrap()
      .then(() => showSuccess(t('common.deleted')), showRequestError);
  });

  return (
    <ListCard>
      {snapshots.map((snapshot) => (
        <RestorableRow
          key={snapshot.id}
          title={formatShortInstant(new Date(snapshot.createdAt))}
          subtitle={
            snapshot.schemaVersion > schemaVersion
              ? t('backup.list.needsUpdate')
              : formatByteSize(snapshot.sizeBytes)
          }
          actionLabel={t('backup.restore')}
          deleteLabel={t('backup.list.delete')}
          isDisabled={isDisabled || deletion.isLoading}
          onAction={() => restoreAction.run(snapshot)}
          onDelete={() => deleteAction.run(snapshot)}
        />
      ))}
    </ListCard>
  );
}

export function SnapshotList({ email, isDisabled }: { email: string; isDisabled: boolean }) {
  const { t } = useTranslation();
  const { data: snapshots, error, isFetching, refetch } = useListSnapshotsQuery(email);
  const showRequestError = useEffectEvent(useShowRequestError());
  const errorCode = error && !isFetching ? getErrorCode(error) : undefined;

  useEffect(() => {
    if (errorCode === 'unauthorized') showRequestError({ code: errorCode });
  }, [errorCode]);

  if (errorCode) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={errorCode === 'offline' ? 'wifi-off' : 'exclamation-thick'}
          title={t('backup.list.loadFailed')}
          message={t(`errors.${errorCode}`)}
        >
          <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      </Card>
    );
  }
  if (!snapshots) return <Skeleton rowCount={2} />;
  if (snapshots.length > 0) {
    return (
      <>
        <SnapshotRows snapshots={snapshots} isDisabled={isDisabled} />
        <Text variant="secondary" color="muted" className="px-1">
          {t('backup.list.retention')}
        </Text>
      </>
    );
  }
  return (
    <Card>
      <EmptyState
        isCompact
        icon="cloud-outline"
        title={t('backup.list.empty.title')}
        message={t('backup.list.empty.message')}
      />
    </Card>
  );
}
