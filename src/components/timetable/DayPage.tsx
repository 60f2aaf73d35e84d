import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openEntry } from '@/components/calendar/openEntry';
import { TapTarget } from '@/components/calendar/TapTarget';
import { useScheduleText } from '@/components/calendar/useScheduleText';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { Text } from '@/components/common/Text';
import type { LocalDate } from '@/domain/date';
import type { ScheduleEntry } from '@/domain/schedule';
import { isAllDayBlockedTime } from '@/domain/timetable';
import { useListDayEntriesQuery } from '@/store/api/scheduleApi';

import { Timetable } from './Timetable';

/** The holiday and the all-day blocked times, which stay in view above the axis. */
function AllDayBar({ date, entries }: { date: LocalDate; entries: ScheduleEntry[] }) {
  const { t } = useTranslation();
  const { getHolidayText, getEntryTitle, describeEntry } = useScheduleText();
  const holidayText = getHolidayText(date);
  if (!holidayText && entries.length === 0) return null;

  return (
    <View className="items-start gap-1.5 border-b border-border px-4 py-2">
      {holidayText && <Pill tone="danger" icon="flag-variant" label={holidayText} />}
      {entries.map((entry) => (
        <TapTarget
          key={entry.id}
          role="button"
          aria-label={describeEntry(entry)}
          onPress={() => openEntry(entry)}
          className="min-h-11 flex-row items-center gap-3 self-stretch rounded-[10px] border-l-4 border-purple bg-purpleTint px-3 active:opacity-70"
        >
          <Text isBold numberOfLines={1} className="flex-1">
            {getEntryTitle(entry)}
          </Text>
          <Text variant="secondary" color="purple">
            {t('calendar.allDay')}
          </Text>
        </TapTarget>
      ))}
    </View>
  );
}

function EmptyDayHint() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="absolute max-w-[90%] flex-row items-center gap-2 self-center rounded-full bg-accentTint px-4 py-2"
      style={{ bottom: bottom + 24, pointerEvents: 'none' }}
    >
      <Icon name="gesture-tap" size={18} color="accentText" />
      <Text variant="secondary" color="accentText" className="shrink">
        {t('timetable.emptyHint')}
      </Text>
    </View>
  );
}

export const DayPage = memo(function DayPage({ date }: { date: LocalDate }) {
  const entriesQuery = useListDayEntriesQuery(date);
  return (
    <View className="flex-1 bg-card">
      <QueryState query={entriesQuery}>
        {(entries) => (
          <>
            <AllDayBar date={date} entries={entries.filter(isAllDayBlockedTime)} />
            <Timetable
              date={date}
              entries={entries.filter((entry) => !isAllDayBlockedTime(entry))}
            />
            {entries.length === 0 && <EmptyDayHint />}
          </>
        )}
      </QueryState>
    </View>
  );
});
