import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/common/DateField';
import { FieldError } from '@/components/common/FieldError';
import { TimeField } from '@/components/common/TimeField';
import { getTimeRangeError } from '@/domain/timeSlot';
import { useValidationText } from '@/hooks/useValidationText';

import { OverlapNotice } from './OverlapNotice';
import { useOverlaps } from './useOverlaps';
import type { SlotField } from './useSlotField';

interface SlotCardProps {
  /** The id of the edited record, which does not overlap itself. */
  recordId: string;
  field: SlotField;
  /** False for a status that leaves the time free. */
  isOccupying?: boolean;
  hasTimeFields?: boolean;
  /** Rendered above the fields. */
  children?: ReactNode;
}

/** The date, start and end, with their error and the overlap warning. */
export function SlotCard({
  recordId,
  field,
  isOccupying = true,
  hasTimeFields = true,
  children,
}: SlotCardProps) {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const { date, start, end } = field.slot;
  const overlaps = useOverlaps(isOccupying ? [{ date, start, end }] : [], [recordId]);
  const error = getValidationText(getTimeRangeError(field.slot));

  return (
    <View className="gap-2 rounded-card bg-card p-3">
      {children}
      <View>
        <View className="flex-row flex-wrap gap-2">
          <DateField
            label={t('reservation.fields.date')}
            value={date}
            onChange={field.changeDate}
            className="max-w-full grow"
          />
          {hasTimeFields && (
            <View className="min-w-[168px] grow-[2] flex-row gap-2">
              <TimeField
                label={t('reservation.fields.start')}
                value={start}
                onChange={field.changeStart}
                className="grow"
              />
              <TimeField
                label={t('reservation.fields.end')}
                value={end}
                onChange={field.changeEnd}
                isEndTime
                isInvalid={error !== undefined}
                className="grow"
              />
            </View>
          )}
        </View>
        <FieldError message={error} />
      </View>
      <OverlapNotice overlaps={overlaps} shownDate={date} />
    </View>
  );
}
