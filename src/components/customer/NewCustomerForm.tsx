import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { newCustomerSchema, type NewCustomer } from '@/domain/customerSelection';
import { useSubmit } from '@/hooks/useSubmit';

interface NewCustomerFormProps {
  initialValues: NewCustomer;
  onEdit: () => void;
  onSubmit: (customer: NewCustomer) => void;
  onBack: () => void;
}

/** The few fields that are worth asking for while a new customer is on the phone. */
export function NewCustomerForm({ initialValues, onEdit, onSubmit, onBack }: NewCustomerFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(newCustomerSchema),
    defaultValues: {
      name: initialValues.name,
      nameReading: initialValues.nameReading ?? '',
      phone: initialValues.phone ?? '',
    },
  });
  const { control, trigger } = form;
  const { isDirty } = form.formState;
  const submitAction = useSubmit(form, async (customer) => onSubmit(customer));

  // An invalid name typed in the search field opens this form, which must say what is wrong.
  useEffect(() => void trigger('name'), [trigger]);
  useEffect(() => {
    if (isDirty) onEdit();
  }, [isDirty, onEdit]);

  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name="name"
        label={t('reservation.picker.name')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="nameReading" label={t('reservation.picker.reading')} />
      <FormTextField
        control={control}
        name="phone"
        label={t('reservation.picker.phone')}
        inputMode="tel"
      />
      <Button label={t('reservation.picker.confirm')} onPress={submitAction.run} />
      <Button variant="text" label={t('reservation.picker.backToSearch')} onPress={onBack} />
    </View>
  );
}
