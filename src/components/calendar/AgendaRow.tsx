import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { StatusPill } from '@/components/common/StatusPill';
import { Text } from '@/components/common/Text';
import { isOccupyingStatus } from '@/domain/reservation';
import type { ScheduleEntry } from '@/domain/schedule';
import { formatTime } from '@/domain/time';
import { isAllDayBlockedTime } from '@/domain/timetable';
import { useTheme } from '@/theme/ThemeProvider';

import { CheckOutButton } from './CheckOutButton';
import { getEntryColors } from './entryColors';
import { openEntry } from './openEntry';
import { useScheduleText } from './useScheduleText';

function TimeColumn({ entry }: { entry: ScheduleEntry }) {
  const { t } = useTranslation();
  return (
    <View className="min-w-11">
      {isAllDayBlockedTime(entry) ? (
        <Text variant="secondary" isBold>
          {t('calendar.allDay')}
        </Text>
      ) : (
        <>
          <Text isBold>{formatTime(entry.start)}</Text>
          <Text variant="secondary" color="muted">
            {formatTime(entry.end)}
          </Text>
        </>
      )}
    </View>
  );
}

export function AgendaRow({ entry, canCheckOut }: { entry: ScheduleEntry; canCheckOut: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getEntryTitle, formatProducts, describeEntry } = useScheduleText();
  const isReservation = entry.kind === 'reservation';
  const isMuted = isReservation && !isOccupyingStatus(entry.status);
  const title = getEntryTitle(entry);
  const subtitle = isReservation ? formatProducts(entry) : t('calendar.blockedTime');

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={describeEntry(entry)}
        onPress={() => openEntry(entry)}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <TimeColumn entry={entry} />
        <View
          className="h-9 w-[3px] rounded-full"
          style={{ backgroundColor: colors[getEntryColors(entry).bar] }}
        />
        <View className="flex-1">
          <Text isBold color={isMuted ? 'muted' : 'text'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {isReservation && !canCheckOut && (
          <View className="max-w-[40%]">
            <StatusPill status={entry.status} />
          </View>
        )}
      </Pressable>
      {canCheckOut && <CheckOutButton reservationId={entry.id} name={title} />}
    </View>
  );
}
