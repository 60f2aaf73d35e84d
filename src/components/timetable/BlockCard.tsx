import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getEntryColors } from '@/components/calendar/entryColors';
import { useScheduleText } from '@/components/calendar/useScheduleText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import type { ScheduleEntry } from '@/domain/schedule';
import { formatTimeRange } from '@/domain/time';
import { isDraggable } from '@/domain/timetable';
import { useTheme } from '@/theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

const LINE_HEIGHT = 18;
const VERTICAL_PADDING = 6;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
const TITLE_STYLE = { fontSize: 14, lineHeight: LINE_HEIGHT };
const DETAIL_STYLE = { fontSize: 12, lineHeight: LINE_HEIGHT };

const STATUS_ICONS = {
  completed: 'check-circle',
  cancelled: 'close-circle-outline',
  noshow: 'account-off-outline',
} as const;

/** Returns the status, or the first-visit mark of a booked reservation. */
function useEntryMark(
  entry: ScheduleEntry,
  isFullWidth: boolean,
): { icon: IconName; text: string } | undefined {
  const { t } = useTranslation();
  const { joinDetails } = useScheduleText();
  if (entry.kind === 'blockedTime') return undefined;
  const { status, amount, isFirstVisit } = entry;
  if (status === 'booked') {
    return isFirstVisit ? { icon: 'star-four-points', text: t('calendar.firstVisit') } : undefined;
  }
  const text = joinDetails([
    t(`common.status.${status}`),
    isFullWidth && status === 'completed' && formatYen(amount),
    isFirstVisit && t('calendar.firstVisit'),
  ]);
  return { icon: STATUS_ICONS[status], text };
}

interface BlockCardProps {
  entry: ScheduleEntry;
  height: number;
  isFullWidth: boolean;
}

/** Shows as many lines as `height` holds: title, time, products, then the mark. */
export const BlockCard = memo(function BlockCard({ entry, height, isFullWidth }: BlockCardProps) {
  const { colors } = useTheme();
  const { getEntryTitle, formatProducts, joinDetails } = useScheduleText();
  const mark = useEntryMark(entry, isFullWidth);
  const { bar, fill, title, detail } = getEntryColors(entry);

  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT);
  const lineCount = Math.floor((height - VERTICAL_PADDING) / (LINE_HEIGHT * fontScale));
  const details = [formatTimeRange(entry), entry.kind === 'reservation' && formatProducts(entry)];
  const detailLines = isFullWidth ? [joinDetails(details)] : details.filter(Boolean);
  const hasMarkLine = lineCount > detailLines.length + 1;
  const isShort = lineCount < 3;

  return (
    <View
      className={`flex-1 overflow-hidden rounded-[10px] border-l-4 pr-1 ${isFullWidth ? 'pl-2.5' : 'pl-1.5'} ${isShort ? 'justify-center' : 'pt-1.5'}`}
      style={{ backgroundColor: colors[fill], borderLeftColor: colors[bar] }}
    >
      <View className="flex-row items-center gap-1">
        {mark && !hasMarkLine && <Icon name={mark.icon} size={14} color={detail} />}
        <Text {...TEXT_PROPS} isBold color={title} className="shrink" style={TITLE_STYLE}>
          {getEntryTitle(entry)}
        </Text>
        {lineCount < 2 && isFullWidth && (
          <Text {...TEXT_PROPS} color={detail} className="shrink-0 px-1" style={DETAIL_STYLE}>
            {formatTimeRange(entry)}
          </Text>
        )}
      </View>
      {detailLines.slice(0, Math.max(0, lineCount - 1)).map((line, lineIndex) => (
        <Text key={lineIndex} {...TEXT_PROPS} color={detail} style={DETAIL_STYLE}>
          {line}
        </Text>
      ))}
      {mark && hasMarkLine && (
        <View className="flex-row items-center gap-1">
          <Icon name={mark.icon} size={14} color={detail} />
          <Text {...TEXT_PROPS} isBold color={detail} className="shrink" style={DETAIL_STYLE}>
            {mark.text}
          </Text>
        </View>
      )}
      {isDraggable(entry) && !isShort && (
        <View
          className="absolute bottom-[3px] h-[3px] w-5 self-center rounded-full opacity-30"
          style={{ backgroundColor: colors[detail] }}
        />
      )}
    </View>
  );
});
