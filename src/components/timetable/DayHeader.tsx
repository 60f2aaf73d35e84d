import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SwipePager } from '@/components/calendar/SwipePager';
import { useScheduleText } from '@/components/calendar/useScheduleText';
import { IconButton } from '@/components/common/IconButton';
import { StackHeader } from '@/components/layout/Header';
import { DAYS_PER_WEEK, toWeekIndex } from '@/domain/calendar';
import { shiftDateByDays, type LocalDate } from '@/domain/date';
import { getRokuyo } from '@/domain/rokuyo';
import { countReservations } from '@/domain/schedule';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePreferences } from '@/hooks/usePreferences';
import { routes } from '@/navigation/routes';
import { useListDayEntriesQuery } from '@/store/api/scheduleApi';

import { WeekStrip } from './WeekStrip';

interface DayHeaderProps {
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

export function DayHeader({ date, onDateChange }: DayHeaderProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatDate();
  const { joinDetails, formatReservationCount } = useScheduleText();
  const { data: entries } = useListDayEntriesQuery(date);
  const rokuyo = usePreferences().rokuyoOn && getRokuyo(date);
  const currentWeekIndex = toWeekIndex(date);
  const getSameWeekday = (weekIndex: number) =>
    shiftDateByDays(date, (weekIndex - currentWeekIndex) * DAYS_PER_WEEK);

  return (
    <StackHeader
      title={formatWeekdayDate(date)}
      subtitle={joinDetails([
        rokuyo && t(`calendar.rokuyo.${rokuyo}`),
        entries && formatReservationCount(countReservations(entries)),
      ])}
      actions={
        <>
          <IconButton
            icon="calendar-lock-outline"
            color="muted"
            label={t('timetable.blockTime')}
            onPress={() => router.navigate(routes.editBlockedTime({ date }))}
          />
          <IconButton
            icon="plus"
            color="accentText"
            label={t('calendar.newReservation')}
            onPress={() => router.navigate(routes.editReservation({ date }))}
          />
        </>
      }
    >
      <SwipePager
        testID="week-swipe"
        pageIndex={currentWeekIndex}
        onPageChange={(weekIndex) => onDateChange(getSameWeekday(weekIndex))}
        renderPage={(weekIndex) => (
          <WeekStrip selectedDate={getSameWeekday(weekIndex)} onSelect={onDateChange} />
        )}
      />
    </StackHeader>
  );
}
