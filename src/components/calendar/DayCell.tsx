import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { getDayOfMonth, getDayType } from '@/domain/calendar';
import type { LocalDate } from '@/domain/date';
import { getRokuyo } from '@/domain/rokuyo';
import type { DaySummary } from '@/domain/schedule';
import { useFormatDate } from '@/hooks/useFormatDate';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { DayBadge } from './DayBadge';
import { DAY_COLORS } from './dayColors';
import { TapTarget } from './TapTarget';
import { useScheduleText } from './useScheduleText';

const MAX_ROKUYO_FONT_SIZE = 9.5;
// The mean width of a letter of the longest label, relative to the font size.
const LETTER_WIDTH_RATIO = 0.56;

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  summary: DaySummary | undefined;
  isSelected: boolean;
  hasRokuyo: boolean;
  width: number;
  onPress: (date: LocalDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  today,
  summary,
  isSelected,
  hasRokuyo,
  width,
  onPress,
}: DayCellProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const { joinList, getHolidayText, formatReservationCount } = useScheduleText();
  const isToday = date === today;
  const rokuyo = hasRokuyo ? getRokuyo(date) : undefined;
  const rokuyoText = rokuyo && t(`calendar.rokuyo.${rokuyo}`);
  const label = joinList([
    formatDate(date, 'weekdayMonthDay'),
    isToday && t('common.today'),
    getHolidayText(date),
    rokuyoText,
    formatReservationCount(summary?.reservationCount ?? 0),
    summary?.hasBlockedTime && (summary.allDayTitle ?? t('calendar.blockedTime')),
  ]);

  return (
    <TapTarget
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(date)}
      className={`flex-1 items-center rounded-field border-2 pb-0.5 active:opacity-50 ${hasRokuyo ? 'min-h-[60px]' : 'min-h-12'} ${isSelected ? 'border-accent' : isToday ? 'border-border' : 'border-transparent'}`}
    >
      <Text
        isBold={isToday || isSelected}
        color={DAY_COLORS[getDayType(date)]}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {getDayOfMonth(date)}
      </Text>
      {rokuyoText && (
        <Text
          color={rokuyo === 'taian' ? 'danger' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={{
            minWidth: width,
            textAlign: 'center',
            lineHeight: 13,
            fontSize: Math.min(
              MAX_ROKUYO_FONT_SIZE,
              width / (rokuyoText.length * LETTER_WIDTH_RATIO),
            ),
          }}
        >
          {rokuyoText}
        </Text>
      )}
      {summary && <DayBadge {...summary} isPast={date < today} />}
    </TapTarget>
  );
});
