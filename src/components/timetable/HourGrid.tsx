import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TapTarget } from '@/components/calendar/TapTarget';
import { Text } from '@/components/common/Text';
import { formatTime, MINUTES_PER_DAY, MINUTES_PER_HOUR, type MinuteOfDay } from '@/domain/time';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { AXIS_WIDTH, HOUR_HEIGHT, SLOT_HEIGHT } from './geometry';

function listHourStarts(axisStart: MinuteOfDay): MinuteOfDay[] {
  const hourCount = (MINUTES_PER_DAY - axisStart) / MINUTES_PER_HOUR;
  return Array.from({ length: hourCount }, (_, index) => axisStart + index * MINUTES_PER_HOUR);
}

/** Two bordered views draw the four lines of each hour. */
export const HourLines = memo(function HourLines({ axisStart }: { axisStart: MinuteOfDay }) {
  return (
    <View className="border-b border-border" style={{ pointerEvents: 'none' }}>
      {listHourStarts(axisStart).map((minute) => (
        <View
          key={minute}
          className="border-y border-b-inset border-t-border"
          style={{ height: 3 * SLOT_HEIGHT + 1, marginBottom: SLOT_HEIGHT - 1 }}
        >
          <View
            className="border-y border-inset"
            style={{ height: SLOT_HEIGHT + 1, marginTop: SLOT_HEIGHT - 1 }}
          />
        </View>
      ))}
    </View>
  );
});

function HourLabel({ minute }: { minute: MinuteOfDay }) {
  return (
    <Text
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      className="text-center"
    >
      {formatTime(minute)}
    </Text>
  );
}

interface HourAxisProps {
  axisStart: MinuteOfDay;
  onHourPress: (minute: MinuteOfDay) => void;
}

/** Each hour is a button, which is how a screen reader reaches the slots. */
export const HourAxis = memo(function HourAxis({ axisStart, onHourPress }: HourAxisProps) {
  const { t } = useTranslation();
  return (
    <View className="-mt-2" style={{ width: AXIS_WIDTH }}>
      {listHourStarts(axisStart).map((minute) => (
        <TapTarget
          key={minute}
          role="button"
          aria-label={t('timetable.addAt', { time: formatTime(minute) })}
          onPress={() => onHourPress(minute)}
          className="active:opacity-40"
          style={{ height: HOUR_HEIGHT }}
        >
          <HourLabel minute={minute} />
        </TapTarget>
      ))}
      <HourLabel minute={MINUTES_PER_DAY} />
    </View>
  );
});
