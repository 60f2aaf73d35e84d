import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { TextInput } from '@/components/common/TextInput';
import type { DiscountUnit } from '@/domain/saleForm';
import { useValidationText } from '@/hooks/useValidationText';

import type { SaleForm } from './useSaleForm';

const UNIT_OPTIONS: { value: DiscountUnit; label: string }[] = [
  { value: 'yen', label: '¥' },
  { value: 'percent', label: '%' },
];

export function DiscountField({ form }: { form: SaleForm }) {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const { field: unitField } = useController({
    control: form.control,
    name: 'discountUnit',
    rules: { deps: 'discountText' },
  });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'discountText' });

  return (
    <View className="py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-1">
        <Text aria-hidden className="grow">
          {t('sale.discount')}
        </Text>
        <View className="flex-row gap-1.5">
          <View className="w-24">
            <SegmentedControl
              label={t('sale.form.discountUnit')}
              options={UNIT_OPTIONS}
              value={unitField.value}
              onChange={unitField.onChange}
            />
          </View>
          <View
            className={`w-[84px] rounded-field border ${error ? 'border-danger' : 'border-border'}`}
          >
            <TextInput
              ref={ref}
              aria-label={t('sale.discount')}
              defaultValue={value}
              onChangeText={onChange}
              onBlur={onBlur}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              style={{ minHeight: 44, paddingHorizontal: 8, textAlign: 'right' }}
            />
          </View>
        </View>
      </View>
      <FieldError message={getValidationText(error?.message)} />
    </View>
  );
}
