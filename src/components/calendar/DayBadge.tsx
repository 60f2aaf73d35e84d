import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { DaySummary } from '@/domain/schedule';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

const BUSY_RESERVATION_COUNT = 5;

const COUNT_STYLES = {
  past: { className: 'bg-inset', color: 'muted' },
  busy: { className: 'bg-accent', color: 'onAccent' },
  normal: { className: 'bg-accentTint', color: 'accentText' },
} as const;

interface DayBadgeProps extends DaySummary {
  isPast: boolean;
}

/** The day's reservation count, with a mark for blocked time. A day off shows its title instead. */
export function DayBadge({ reservationCount, hasBlockedTime, allDayTitle, isPast }: DayBadgeProps) {
  const isBusy = reservationCount >= BUSY_RESERVATION_COUNT;
  const { className, color } = COUNT_STYLES[isPast ? 'past' : isBusy ? 'busy' : 'normal'];

  if (reservationCount === 0 && allDayTitle !== null) {
    return (
      <View className="mt-px max-w-full rounded bg-purpleTint px-0.5">
        <Text
          color="purple"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={{ fontSize: 9, lineHeight: 16 }}
        >
          {allDayTitle}
        </Text>
      </View>
    );
  }
  return (
    <>
      {reservationCount > 0 && (
        <View className={`mt-px min-w-[23px] items-center rounded-full px-1 ${className}`}>
          <Text
            variant="caption"
            isBold
            color={color}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {reservationCount}
          </Text>
        </View>
      )}
      {hasBlockedTime && (
        <View className="absolute right-[10%] top-1.5 size-[5px] rounded-full bg-purple" />
      )}
    </>
  );
}
