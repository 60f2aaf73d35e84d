import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import type { LocalDate } from '@/domain/date';
import { getRepeatError } from '@/domain/repeat';
import { isScopeUndecided, listPlannedSlots, type OccurrenceDetail } from '@/domain/series';
import type { RepeatingSlot } from '@/domain/timeSlot';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useValidationText } from '@/hooks/useValidationText';

import { OverlapNotice } from './OverlapNotice';
import { useOverlaps } from './useOverlaps';

const COLLAPSED_DATE_COUNT = 6;

function DatePill({ date, isOverlapping }: { date: LocalDate; isOverlapping: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const label = formatDate(date, 'weekdayMonthDay');
  if (!isOverlapping) return <Pill label={label} />;
  return (
    <View accessible role="img" aria-label={t('repeat.preview.overlappingDate', { date: label })}>
      <Pill label={label} tone="accent" icon="alert-outline" />
    </View>
  );
}

interface RepeatPreviewProps {
  recordId: string;
  slot: RepeatingSlot;
  detail: OccurrenceDetail | null;
}

function PlannedDates({ recordId, slot, detail }: RepeatPreviewProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();
  const [isExpanded, setIsExpanded] = useState(false);
  const slots = listPlannedSlots(detail, slot);
  const followingIds = detail?.following.map(({ id }) => id) ?? [];
  // SlotCard already warns about the first date.
  const overlaps = useOverlaps(slots.slice(1), [recordId, ...followingIds]);

  const isOverlapping = (date: LocalDate) => overlaps.some((overlap) => overlap.date === date);
  const dates = [...new Set(slots.map(({ date }) => date))].sort();
  const visibleDates = dates.filter(
    (date, index) => isExpanded || index < COLLAPSED_DATE_COUNT || isOverlapping(date),
  );

  return (
    <View className="gap-2">
      {isScopeUndecided(detail, slot) && (
        <Text variant="secondary" isBold color="muted">
          {t('repeat.preview.scopeHint')}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <Text variant="secondary" color="muted" className="flex-1">
          {t('repeat.preview.summary', {
            count: slots.length,
            date: formatShortDate(dates.at(-1) ?? slot.date),
          })}
        </Text>
        {visibleDates.length < dates.length && (
          <Pressable
            role="button"
            onPress={() => setIsExpanded(true)}
            className="-my-2 min-h-11 justify-center active:opacity-60"
          >
            <Text variant="secondary" isBold color="accentText">
              {t('repeat.preview.showAll')}
            </Text>
          </Pressable>
        )}
      </View>
      {slots.length > 1 && (
        <View className="flex-row flex-wrap gap-1.5">
          {visibleDates.map((date) => (
            <DatePill key={date} date={date} isOverlapping={isOverlapping(date)} />
          ))}
        </View>
      )}
      <OverlapNotice overlaps={overlaps} shownDate={slot.date} />
    </View>
  );
}

/** Lists the dates that saving results in and marks the overlapping ones, or shows the rule's error. */
export function RepeatPreview(props: RepeatPreviewProps) {
  const getValidationText = useValidationText();
  const error = getValidationText(getRepeatError(props.slot.date, props.slot.repeat));
  return error ? <FieldError message={error} /> : <PlannedDates {...props} />;
}
