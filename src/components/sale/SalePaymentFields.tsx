import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/common/DateField';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TimeField } from '@/components/common/TimeField';
import { PAY_METHODS, type PayMethod } from '@/domain/sale';

import type { SaleForm } from './useSaleForm';

export function SalePaymentFields({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: payMethodField } = useController({ control, name: 'payMethod' });
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: timeField } = useController({ control, name: 'time' });

  function selectPayMethod(payMethod: PayMethod) {
    form.setValue('payMethod', payMethod, { shouldDirty: true, shouldTouch: true });
  }

  return (
    <>
      <Section title={t('sale.payMethod')}>
        <View className="rounded-card bg-card p-1.5">
          <SegmentedControl
            label={t('sale.payMethod')}
            options={PAY_METHODS.map((value) => ({ value, label: t(`sale.payMethods.${value}`) }))}
            value={payMethodField.value}
            onChange={selectPayMethod}
          />
        </View>
      </Section>
      <View className="flex-row gap-3">
        <DateField
          label={t('sale.form.date')}
          value={dateField.value}
          onChange={dateField.onChange}
          className="flex-[2]"
        />
        <TimeField
          label={t('sale.form.time')}
          value={timeField.value}
          onChange={timeField.onChange}
          className="flex-1"
        />
      </View>
    </>
  );
}
