import { useTranslation } from 'react-i18next';

import { RETENTION_DAY_COUNT } from '@/domain/retainedDatabase';
import { useDialog } from '@/hooks/useDialog';
import { useCountCustomersQuery } from '@/store/api/customerApi';

import { useFormatInstant } from './useFormatInstant';

/** Returns the warning that precedes a restore or its undo; `instant` dates the incoming data. */
export function useReplaceConfirmation() {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { formatFullInstant } = useFormatInstant();
  const { data: customerCount = 0 } = useCountCustomersQuery([]);

  return function confirmReplacement(source: 'restore' | 'undo', instant: Date): Promise<boolean> {
    const paragraphs = [
      t(`backup.replaceDialog.${source}`, {
        count: customerCount,
        instant: formatFullInstant(instant),
      }),
      t('backup.replaceDialog.retention', { dayCount: RETENTION_DAY_COUNT }),
    ];
    return requestConfirmation({
      title: t('backup.replaceDialog.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t(source === 'restore' ? 'backup.restore' : 'common.undo'),
      isDestructive: true,
    });
  };
}
