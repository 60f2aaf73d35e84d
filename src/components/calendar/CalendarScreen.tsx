import { router } from 'expo-router';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { AdBanner } from '@/components/plus/AdBanner';
import { WelcomeCard } from '@/components/setup/WelcomeCard';
import { getDefaultDate } from '@/domain/calendar';
import { getToday, toYearMonth, type YearMonth } from '@/domain/date';
import { routes } from '@/navigation/routes';
import { useIsSetupOfferedQuery } from '@/store/api/setupApi';

import { Agenda } from './Agenda';
import { CalendarHeader } from './CalendarHeader';
import { MonthPager } from './MonthPager';
import { OpenReservationsNotice } from './OpenReservationsNotice';
import { useSelectDate, useSelectedDate } from './useSelectedDate';

export function CalendarScreen() {
  const selectedDate = useSelectedDate();
  const selectDate = useSelectDate();
  // The grid waits for the answer, because a late welcome card would move it under a finger.
  const setupQuery = useIsSetupOfferedQuery();

  function showMonth(month: YearMonth) {
    selectDate(getDefaultDate(month, getToday()));
  }

  function openNewReservation() {
    router.navigate(routes.editReservation({ date: selectedDate }));
  }

  return (
    <Screen>
      <CalendarHeader
        month={toYearMonth(selectedDate)}
        onMonthChange={showMonth}
        onTodayPress={() => selectDate(getToday())}
        onAddPress={openNewReservation}
      />
      {!setupQuery.isLoading && (
        <ScreenScrollView>
          {setupQuery.data && <WelcomeCard />}
          <MonthPager selectedDate={selectedDate} onMonthChange={showMonth} />
          <AdBanner />
          <BackupReminder />
          <OpenReservationsNotice />
          <Agenda date={selectedDate} onAddPress={openNewReservation} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
