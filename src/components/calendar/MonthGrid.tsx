import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { SCREEN_PADDING } from '@/components/layout/Screen';
import { buildMonthGrid, DAYS_PER_WEEK, listWeekDates } from '@/domain/calendar';
import type { LocalDate, YearMonth } from '@/domain/date';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePreferences } from '@/hooks/usePreferences';
import { useGetMonthSummaryQuery } from '@/store/api/scheduleApi';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { DayCell } from './DayCell';

const CARD_PADDING = 4;

const WeekdayRow = memo(function WeekdayRow({ month }: { month: YearMonth }) {
  const { formatDate } = useFormatDate();
  return (
    <View aria-hidden className="flex-row pb-1.5 pt-2.5">
      {listWeekDates(`${month}-01`).map((date) => (
        <Text
          key={date}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          className="flex-1 text-center"
        >
          {formatDate(date, 'weekday')}
        </Text>
      ))}
    </View>
  );
});

interface MonthGridProps {
  month: YearMonth;
  selectedDate: LocalDate;
  onDatePress: (date: LocalDate) => void;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  selectedDate,
  onDatePress,
}: MonthGridProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { rokuyoOn } = usePreferences();
  const { data: summary, isError, refetch } = useGetMonthSummaryQuery(month);
  const weeks = useMemo(() => buildMonthGrid(month), [month]);
  const gridWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);

  return (
    <View
      className="rounded-card bg-card pb-2"
      style={{ marginHorizontal: SCREEN_PADDING, paddingHorizontal: CARD_PADDING }}
    >
      <WeekdayRow month={month} />
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} className="flex-1 border-2 border-transparent" />
            ) : (
              <DayCell
                key={date}
                date={date}
                today={today}
                summary={summary?.[date]}
                isSelected={date === selectedDate}
                hasRokuyo={rokuyoOn}
                width={gridWidth / DAYS_PER_WEEK}
                onPress={onDatePress}
              />
            ),
          )}
        </View>
      ))}
      {isError && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('calendar.countsError')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
    </View>
  );
});
