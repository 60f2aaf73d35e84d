import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import type { SaleLine } from '@/domain/sale';
import { saleLineFormSchema, toSaleLineFormValues } from '@/domain/saleForm';
import { useSubmit } from '@/hooks/useSubmit';

interface SaleLineSheetProps {
  /** Omitted for a new free-text line. */
  line?: SaleLine;
  onSave: (line: SaleLine) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function SaleLineSheet({ line, onSave, onRemove, onClose }: SaleLineSheetProps) {
  const { t } = useTranslation();
  const productId = line?.productId ?? null;
  const form = useForm({
    resolver: zodResolver(saleLineFormSchema),
    defaultValues: toSaleLineFormValues(line),
  });
  const { control } = form;

  const saveAction = useSubmit(form, async (values) => {
    onClose();
    onSave({ productId, ...values });
  });

  function removeLine() {
    onClose();
    onRemove?.();
  }

  return (
    <Sheet
      title={line?.nameSnapshot ?? t('sale.lines.newTitle')}
      onClose={onClose}
      isDirty={form.formState.isDirty}
    >
      <View className="gap-3">
        {productId === null && (
          <FormTextField control={control} name="nameSnapshot" label={t('sale.lines.name')} />
        )}
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="unitPrice"
            label={t('sale.lines.unitPrice')}
            prefix="¥"
            inputMode="numeric"
            selectTextOnFocus
            className="flex-[2]"
          />
          <FormTextField
            control={control}
            name="qty"
            label={t('sale.lines.quantity')}
            inputMode="numeric"
            selectTextOnFocus
            className="flex-1"
          />
        </View>
        <Button label={t(line ? 'common.done' : 'common.add')} onPress={saveAction.run} />
        {onRemove && (
          <Button variant="text" label={t('sale.lines.removeLine')} onPress={removeLine} />
        )}
      </View>
    </Sheet>
  );
}
