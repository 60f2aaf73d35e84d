import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { DateField } from '@/components/common/DateField';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Customer } from '@/domain/customer';

import type { ChartForm } from './useChartForm';

interface ChartHeaderCardProps {
  customer: Customer;
  control: ChartForm['form']['control'];
}

/** The chart's customer, their alert note and the date. */
export function ChartHeaderCard({ customer, control }: ChartHeaderCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={customer.name} photoHash={customer.photoHash} />
        <View className="flex-1">
          <Text isBold numberOfLines={2}>
            {customer.name}
          </Text>
          {customer.nameReading && (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {customer.nameReading}
            </Text>
          )}
        </View>
      </View>
      {customer.alertNote && (
        <Notice tone="danger" icon="alert-circle-outline" message={customer.alertNote} />
      )}
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField label={t('chart.date')} value={field.value} onChange={field.onChange} />
        )}
      />
    </Card>
  );
}
