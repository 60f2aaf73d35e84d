import { useTranslation } from 'react-i18next';

import type { ReservationStatus } from '@/domain/reservation';
import type { Tone } from '@/theme/colors';

import { Pill } from './Pill';

const STATUS_TONES: Record<ReservationStatus, Tone> = {
  booked: 'accent',
  completed: 'success',
  cancelled: 'neutral',
  noshow: 'danger',
};

export function StatusPill({ status }: { status: ReservationStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}
