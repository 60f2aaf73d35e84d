import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { isDateInPeriod, shiftPeriod, type SalesPeriod } from '@/domain/salesPeriod';
import { useToday } from '@/hooks/useClock';

import { PeriodPicker } from './PeriodPicker';

interface PeriodNavigatorProps {
  period: SalesPeriod;
  title: string;
  onChange: (period: SalesPeriod) => void;
}

export function PeriodNavigator({ period, title, onChange }: PeriodNavigatorProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { unit } = period;

  return (
    <View className="-mx-2 -mt-2 flex-row items-center">
      <View className="min-w-[88px] grow basis-0 flex-row">
        <IconButton
          icon="chevron-left"
          label={t(`sale.period.previous.${unit}`)}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t('common.labelWithValue', {
          label: t(`sale.period.choose.${unit}`),
          value: title,
        })}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 shrink flex-row items-center pl-3 active:opacity-60"
      >
        <Text isBold className="shrink text-center">
          {title}
        </Text>
        <Icon name="menu-down" size={20} color="muted" />
      </Pressable>
      <View className="min-w-[88px] grow basis-0 flex-row justify-end">
        {!isDateInPeriod(today, period) && (
          <IconButton
            icon="calendar-today"
            color="accentText"
            label={t(`sale.period.current.${unit}`)}
            onPress={() => onChange({ unit, date: today })}
          />
        )}
        <IconButton
          icon="chevron-right"
          label={t(`sale.period.next.${unit}`)}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
      {isPickerOpen && (
        <PeriodPicker
          period={period}
          onSelect={(date) => onChange({ unit, date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
