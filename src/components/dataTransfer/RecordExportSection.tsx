import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateField';
import { Section } from '@/components/common/Section';
import type { DateRange, LocalDate } from '@/domain/date';
import { ALL_DATES, EXPORT_PERIODS, getExportRange } from '@/domain/exportPeriod';
import { useToday } from '@/hooks/useClock';
import { useLanguage } from '@/hooks/useLanguage';
import { useExportRecordsMutation } from '@/store/api/dataTransferApi';

import { ExportRow } from './ExportRow';

const RECORD_ROWS = [
  { kind: 'sales', icon: 'chart-box-outline', tone: 'success' },
  { kind: 'reservations', icon: 'calendar-month-outline', tone: 'accent' },
  { kind: 'charts', icon: 'file-document-outline', tone: 'purple' },
] as const;

function PeriodPicker({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}) {
  const { t } = useTranslation();
  const today = useToday();

  // The other end follows, so that the period is never reversed.
  const changeStartDate = (startDate: LocalDate) =>
    onChange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  const changeEndDate = (endDate: LocalDate) =>
    onChange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });

  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap gap-x-2">
        {EXPORT_PERIODS.map((period) => {
          const periodRange = getExportRange(period, today);
          return (
            <Chip
              key={period}
              label={t(`dataTransfer.export.periods.${period}`)}
              isSelected={
                periodRange.startDate === range.startDate && periodRange.endDate === range.endDate
              }
              onPress={() => onChange(periodRange)}
            />
          );
        })}
      </View>
      {range !== ALL_DATES && (
        <View className="flex-row flex-wrap gap-2">
          <DateField
            label={t('dataTransfer.export.startDate')}
            value={range.startDate}
            onChange={changeStartDate}
            className="grow"
          />
          <DateField
            label={t('dataTransfer.export.endDate')}
            value={range.endDate}
            onChange={changeEndDate}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}

export function RecordExportSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const [range, setRange] = useState(() => getExportRange('thisYear', today));
  const [exportRecords] = useExportRecordsMutation();

  return (
    <Section title={t('dataTransfer.sections.records')}>
      <ListCard>
        <PeriodPicker range={range} onChange={setRange} />
        {RECORD_ROWS.map(({ kind, icon, tone }) => (
          <ExportRow
            key={kind}
            title={t(`dataTransfer.export.${kind}`)}
            icon={icon}
            tone={tone}
            onExport={() => exportRecords({ kind, range, language }).unwrap()}
          />
        ))}
      </ListCard>
    </Section>
  );
}
