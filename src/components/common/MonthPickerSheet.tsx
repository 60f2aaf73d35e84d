import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { shiftMonth, type YearMonth } from '@/domain/date';
import { useFormatDate } from '@/hooks/useFormatDate';

import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MONTHS_PER_YEAR = 12;

interface MonthPickerSheetProps {
  title: string;
  value: YearMonth;
  onSelect: (month: YearMonth) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ title, value, onSelect, onClose }: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const [january, setJanuary] = useState(`${value.slice(0, 4)}-01`);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(january, index));

  function selectMonth(month: YearMonth) {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row items-center justify-between pb-2">
        <IconButton
          icon="chevron-left"
          label={t('common.previousYear')}
          onPress={() => setJanuary(shiftMonth(january, -MONTHS_PER_YEAR))}
        />
        <Text variant="heading">{formatDate(`${january}-01`, 'year')}</Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextYear')}
          onPress={() => setJanuary(shiftMonth(january, MONTHS_PER_YEAR))}
        />
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {months.map((month) => (
          <Pressable
            key={month}
            role="radio"
            aria-checked={month === value}
            aria-label={formatDate(`${month}-01`, 'yearMonth')}
            onPress={() => selectMonth(month)}
            className={`min-h-[50px] grow basis-[22%] items-center justify-center rounded-field active:opacity-60 ${month === value ? 'bg-accent' : 'bg-inset'}`}
          >
            <Text isBold={month === value} color={month === value ? 'onAccent' : 'text'}>
              {formatDate(`${month}-01`, 'month')}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
