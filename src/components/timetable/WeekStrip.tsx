import { View } from 'react-native';

import { DAY_COLORS } from '@/components/calendar/dayColors';
import { TapTarget } from '@/components/calendar/TapTarget';
import { Text } from '@/components/common/Text';
import { getDayOfMonth, getDayType, listWeekDates } from '@/domain/calendar';
import type { LocalDate } from '@/domain/date';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ selectedDate, onSelect }: WeekStripProps) {
  const { formatDate } = useFormatDate();
  const today = useToday();

  return (
    <View role="tablist" className="flex-row px-1.5 pb-2.5">
      {listWeekDates(selectedDate).map((date) => {
        const isSelected = date === selectedDate;
        return (
          <TapTarget
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={formatDate(date, 'weekdayMonthDay')}
            onPress={() => onSelect(date)}
            className="flex-1 px-0.5 active:opacity-60"
          >
            <View
              className={`min-h-11 items-center justify-center rounded-field border-2 ${isSelected ? 'border-accent bg-accent' : date === today ? 'border-border' : 'border-transparent'}`}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onAccent' : 'muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatDate(date, 'weekdayInitial')}
              </Text>
              <Text
                isBold
                color={isSelected ? 'onAccent' : DAY_COLORS[getDayType(date)]}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {getDayOfMonth(date)}
              </Text>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}
