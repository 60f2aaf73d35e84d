import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';

import { DiscountField } from './DiscountField';
import { useSaleAmounts, type SaleForm } from './useSaleForm';

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-3 py-3.5';

export function SaleTotalsCard({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const { subtotal, discount, total } = useSaleAmounts(form);
  const discountUnit = useWatch({ control: form.control, name: 'discountUnit' });
  const convertedDiscount = discountUnit === 'percent' && discount > 0 && formatYen(-discount);
  const discountNote =
    discount > subtotal ? t('sale.form.discountExceedsSubtotal') : convertedDiscount;

  return (
    <ListCard>
      <View accessible className={ROW_CLASS_NAME}>
        <Text>{t('sale.subtotal')}</Text>
        <Text>{formatYen(subtotal)}</Text>
      </View>
      <View>
        <DiscountField form={form} />
        {discountNote && (
          <Text variant="secondary" color="muted" className="pb-2 text-right">
            {discountNote}
          </Text>
        )}
      </View>
      <View accessible className={ROW_CLASS_NAME}>
        <Text variant="heading">{t('sale.total')}</Text>
        <Text variant="title">{formatYen(total)}</Text>
      </View>
    </ListCard>
  );
}
