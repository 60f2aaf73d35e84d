import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { formatTime, type MinuteOfDay } from '@/domain/time';
import { useCurrentMinute } from '@/hooks/useClock';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { toHeight } from './geometry';

const LINE_BOX_HEIGHT = 26;

export function CurrentTimeLine({ axisStart }: { axisStart: MinuteOfDay }) {
  const { t } = useTranslation();
  const currentMinute = useCurrentMinute();
  if (currentMinute < axisStart) return null;
  const time = formatTime(currentMinute);

  return (
    <View
      className="absolute inset-x-0 flex-row items-center gap-1 pl-1.5"
      style={{
        top: toHeight(currentMinute - axisStart) - LINE_BOX_HEIGHT / 2,
        height: LINE_BOX_HEIGHT,
        pointerEvents: 'none',
      }}
    >
      <View
        accessible
        role="timer"
        aria-label={t('timetable.currentTime', { time })}
        className="min-w-11 items-center rounded-full bg-danger px-1.5 py-px"
      >
        <Text
          variant="caption"
          isBold
          color="onDanger"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {time}
        </Text>
      </View>
      <View className="h-0.5 flex-1 bg-danger" />
    </View>
  );
}
