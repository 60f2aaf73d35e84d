import { router } from 'expo-router';
import { View } from 'react-native';

import { SCREEN_PADDING } from '@/components/layout/Screen';
import { fromMonthIndex, getDefaultDate, toMonthIndex } from '@/domain/calendar';
import { toYearMonth, type LocalDate, type YearMonth } from '@/domain/date';
import { useToday } from '@/hooks/useClock';
import { routes } from '@/navigation/routes';

import { MonthGrid } from './MonthGrid';
import { SwipePager } from './SwipePager';

function openDay(date: LocalDate) {
  router.navigate(routes.day(date));
}

interface MonthPagerProps {
  selectedDate: LocalDate;
  onMonthChange: (month: YearMonth) => void;
}

export function MonthPager({ selectedDate, onMonthChange }: MonthPagerProps) {
  const today = useToday();
  const selectedMonth = toYearMonth(selectedDate);

  function renderMonth(pageIndex: number) {
    const month = fromMonthIndex(pageIndex);
    // An adjacent month already shows the selection that it receives after the swipe.
    const date = month === selectedMonth ? selectedDate : getDefaultDate(month, today);
    return <MonthGrid month={month} selectedDate={date} onDatePress={openDay} />;
  }

  return (
    <View style={{ marginHorizontal: -SCREEN_PADDING }}>
      <SwipePager
        testID="month-swipe"
        pageIndex={toMonthIndex(selectedMonth)}
        onPageChange={(pageIndex) => onMonthChange(fromMonthIndex(pageIndex))}
        renderPage={renderMonth}
      />
    </View>
  );
}
