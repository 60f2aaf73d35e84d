import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { MonthPickerSheet } from '@/components/common/MonthPickerSheet';
import { Text } from '@/components/common/Text';
import { TabHeader } from '@/components/layout/Header';
import type { YearMonth } from '@/domain/date';
import { useFormatDate } from '@/hooks/useFormatDate';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

// Below this width, "September 2027" does not fit beside the actions at the title size.
const MIN_TITLE_WINDOW_WIDTH = 375;

interface CalendarHeaderProps {
  month: YearMonth;
  onMonthChange: (month: YearMonth) => void;
  onTodayPress: () => void;
  onAddPress: () => void;
}

export function CalendarHeader({
  month,
  onMonthChange,
  onTodayPress,
  onAddPress,
}: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <TabHeader
        title={
          <Pressable
            role="button"
            accessibilityHint={t('calendar.jumpToMonth')}
            onPress={() => setIsPickerOpen(true)}
            className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
          >
            <Text
              variant={width < MIN_TITLE_WINDOW_WIDTH ? 'heading' : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className="shrink"
            >
              {formatDate(`${month}-01`, 'yearMonth')}
            </Text>
            <Icon name="chevron-down" color="muted" />
          </Pressable>
        }
        actions={
          <>
            <Chip label={t('common.today')} onPress={onTodayPress} />
            <IconButton
              icon="plus"
              variant="accent"
              label={t('calendar.newReservation')}
              onPress={onAddPress}
            />
          </>
        }
      />
      {isPickerOpen && (
        <MonthPickerSheet
          title={t('calendar.jumpToMonth')}
          value={month}
          onSelect={onMonthChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
