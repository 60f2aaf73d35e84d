import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { formatByteSize } from '@/domain/byteSize';
import { calculatePercent } from '@/domain/transferProgress';
import { useAppSelector } from '@/store/hooks';
import { cancelTransfer } from '@/store/transferThunks';

import { CardHeading } from './CardHeading';
import { KeepAwake } from './KeepAwake';

const ICONS = {
  backup: 'cloud-upload-outline',
  restore: 'cloud-download-outline',
} as const;

/** Shows the backup or restore in progress. */
export function TransferCard() {
  const { t } = useTranslation();
  const transfer = useAppSelector((state) => state.backup);
  if (transfer.status !== 'running') return null;

  const { kind, progress } = transfer;
  const { stage, completedCount, totalCount, transferredBytes } = progress;
  const title = t(`backup.running.${kind}`);
  const stageText = t(`backup.stages.${stage}`, { completedCount, totalCount });

  return (
    <Card className="gap-4">
      <KeepAwake />
      <CardHeading
        icon={ICONS[kind]}
        tone="accent"
        title={title}
        subtitle={
          transferredBytes > 0 ? `${stageText} · ${formatByteSize(transferredBytes)}` : stageText
        }
      />
      <ProgressBar label={title} progress={calculatePercent(progress) / 100} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={stage === 'finishing'}
        onPress={cancelTransfer}
      />
    </Card>
  );
}
