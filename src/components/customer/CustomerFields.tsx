import { Controller, useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { CustomValueField } from '@/components/customItem/CustomValueField';
import { ProfilePhotoField } from '@/components/photo/ProfilePhotoField';
import { TagSelector } from '@/components/tag/TagSelector';
import { GENDERS, type CustomerInput } from '@/domain/customer';
import type { CustomerFormValues } from '@/domain/customerForm';
import type { CustomItem } from '@/domain/customItem';
import { useValidationText } from '@/hooks/useValidationText';

import { BirthdayField } from './BirthdayField';

interface FieldGroupProps {
  control: Control<CustomerFormValues, unknown, CustomerInput>;
}

function PhotoField({ control }: FieldGroupProps) {
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'photoHash' });
  return <ProfilePhotoField name={name} value={field.value} onChange={field.onChange} />;
}

function IdentityFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  // Autofill would offer the owner's own details.
  const inputProps = { control, autoComplete: 'off' } as const;
  return (
    <Card className="gap-3">
      <PhotoField control={control} />
      <FormTextField
        {...inputProps}
        name="name"
        label={t('customer.fields.name')}
        autoCapitalize="words"
      />
      <FormTextField {...inputProps} name="nameReading" label={t('customer.fields.nameReading')} />
      <FormTextField
        {...inputProps}
        name="phone"
        label={t('customer.fields.phone')}
        inputMode="tel"
      />
      <FormTextField
        {...inputProps}
        name="email"
        label={t('customer.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

function PersonalFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const birthday = useController({ control, name: 'birthday' });
  const gender = useController({ control, name: 'gender' });
  return (
    <Card className="gap-3">
      <BirthdayField
        value={birthday.field.value}
        onChange={birthday.field.onChange}
        error={getValidationText(birthday.fieldState.error?.message)}
      />
      <View>
        <Text variant="secondary" color="muted" className="px-1 pb-1">
          {t('customer.fields.gender')}
        </Text>
        <SegmentedControl
          label={t('customer.fields.gender')}
          options={GENDERS.map((value) => ({ value, label: t(`customer.genders.${value}`) }))}
          value={gender.field.value}
          onChange={gender.field.onChange}
        />
      </View>
      <FormTextField
        control={control}
        name="address"
        label={t('customer.fields.address')}
        autoComplete="off"
      />
    </Card>
  );
}

function CustomFields({ control, items }: FieldGroupProps & { items: CustomItem[] }) {
  const getValidationText = useValidationText();
  return (
    <Card className="gap-3">
      {items.map((item) => (
        <Controller
          key={item.id}
          control={control}
          name={`custom.${item.id}`}
          render={({ field, fieldState }) => (
            <CustomValueField
              item={item}
              value={field.value}
              onChange={field.onChange}
              error={getValidationText(fieldState.error?.message)}
            />
          )}
        />
      ))}
    </Card>
  );
}

export function CustomerFields({
  control,
  customItems,
}: FieldGroupProps & { customItems: CustomItem[] }) {
  const { t } = useTranslation();
  const { field: tagsField } = useController({ control, name: 'tagIds' });
  const activeItems = customItems.filter((item) => item.active);
  return (
    <>
      <IdentityFields control={control} />
      <Section title={t('customer.fields.tags')}>
        <Card className="py-2">
          <TagSelector value={tagsField.value} onChange={tagsField.onChange} />
        </Card>
      </Section>
      <Section title={t('customer.form.personal')}>
        <PersonalFields control={control} />
      </Section>
      {activeItems.length > 0 && (
        <Section title={t('customer.form.customItems')}>
          <CustomFields control={control} items={activeItems} />
        </Section>
      )}
      <Section title={t('customer.form.notes')}>
        <Card className="gap-3">
          <FormTextField
            control={control}
            name="alertNote"
            label={t('customer.fields.alertNote')}
            placeholder={t('customer.form.alertHint')}
            multiline
          />
          <FormTextField
            control={control}
            name="memo"
            label={t('customer.fields.memo')}
            multiline
          />
        </Card>
      </Section>
    </>
  );
}
