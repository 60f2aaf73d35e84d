import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { RESERVATION_STATUSES, type ReservationStatus } from '@/domain/reservation';

interface StatusSectionProps {
  value: ReservationStatus;
  isStoredAsCompleted: boolean;
  onChange: (status: ReservationStatus) => void;
  /** Replaces `onChange` for completed, which a reservation reaches only through its sale. */
  onComplete: () => void;
}

export function StatusSection({
  value,
  isStoredAsCompleted,
  onChange,
  onComplete,
}: StatusSectionProps) {
  const { t } = useTranslation();

  function selectStatus(status: ReservationStatus) {
    if (status === 'completed' && !isStoredAsCompleted) onComplete();
    else onChange(status);
  }

  return (
    <Section title={t('reservation.fields.status')}>
      <View className="gap-1.5 rounded-card bg-card p-1.5">
        <SegmentedControl
          label={t('reservation.fields.status')}
          options={RESERVATION_STATUSES.map((status) => ({
            value: status,
            label: t(`common.status.${status}`),
          }))}
          value={value}
          onChange={selectStatus}
        />
        {isStoredAsCompleted && value !== 'completed' && (
          <Notice
            tone="danger"
            icon="alert-outline"
            message={t('reservation.saleRemoval.notice')}
          />
        )}
      </View>
    </Section>
  );
}
