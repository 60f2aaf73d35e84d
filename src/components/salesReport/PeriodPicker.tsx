import { useTranslation } from 'react-i18next';

import { DateTimePrompt } from '@/components/common/DateTimePrompt';
import { MonthPickerSheet } from '@/components/common/MonthPickerSheet';
import { OptionSheet } from '@/components/common/OptionSheet';
import { parseLocalDate, toLocalDate, toYearMonth, type LocalDate } from '@/domain/date';
import { getPeriodRange, listYearsSince, type SalesPeriod } from '@/domain/salesPeriod';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useGetFirstSaleDateQuery } from '@/store/api/salesReportApi';

interface PeriodPickerProps {
  period: SalesPeriod;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

function YearPickerSheet({ period, onSelect, onClose }: PeriodPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatDate();
  const { data: firstSaleDate } = useGetFirstSaleDateQuery();
  return (
    <OptionSheet
      title={t('sale.period.choose.year')}
      options={listYearsSince(firstSaleDate ?? today, today).map((date) => ({
        value: date,
        label: formatDate(date, 'year'),
      }))}
      value={getPeriodRange(period).startDate}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

export function PeriodPicker({ period, onSelect, onClose }: PeriodPickerProps) {
  const { t } = useTranslation();
  const title = t(`sale.period.choose.${period.unit}`);

  switch (period.unit) {
    case 'day':
      return (
        <DateTimePrompt
          mode="date"
          label={title}
          initialValue={parseLocalDate(period.date)}
          onSelect={(instant) => onSelect(toLocalDate(instant))}
          onClose={onClose}
        />
      );
    case 'month':
      return (
        <MonthPickerSheet
          title={title}
          value={toYearMonth(period.date)}
          onSelect={(month) => onSelect(`${month}-01`)}
          onClose={onClose}
        />
      );
    case 'year':
      return <YearPickerSheet period={period} onSelect={onSelect} onClose={onClose} />;
  }
}
