import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { Section } from '@/components/common/Section';
import { formatYen } from '@/domain/money';
import { toProductFormValues } from '@/domain/product';
import type { SetupFormValues, SetupInput } from '@/domain/setup';

import { StarterRow } from './StarterRow';

interface StarterSectionProps {
  control: Control<SetupFormValues, unknown, SetupInput>;
}

export function StarterServices({ control }: StarterSectionProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'services' });

  return (
    <Section title={t('setup.servicesTitle')}>
      <ListCard>
        {fields.map(({ id, name, price, durationMin }, index) => (
          <StarterRow
            key={id}
            title={name}
            subtitle={[
              formatYen(Number(price)),
              t('common.minutes', { count: Number(durationMin) }),
            ].join(t('calendar.detailSeparator'))}
            onRemove={() => remove(index)}
          >
            <FormTextField
              control={control}
              name={`services.${index}.name`}
              label={t('product.fields.name')}
            />
            <View className="flex-row gap-2">
              <FormTextField
                control={control}
                name={`services.${index}.price`}
                label={t('setup.price')}
                prefix="¥"
                inputMode="numeric"
                className="flex-[3]"
              />
              <FormTextField
                control={control}
                name={`services.${index}.durationMin`}
                label={t('setup.minutes')}
                inputMode="numeric"
                className="flex-[2]"
              />
            </View>
          </StarterRow>
        ))}
        <Button
          variant="text"
          icon="plus"
          label={t('setup.addService')}
          onPress={() => append(toProductFormValues())}
          className="my-1"
        />
      </ListCard>
    </Section>
  );
}

export function StarterCustomItems({ control }: StarterSectionProps) {
  const { t } = useTranslation();
  const { fields, remove } = useFieldArray({ control, name: 'customItems' });
  const { errors } = useFormState({ control });
  if (fields.length === 0) return null;

  return (
    <Section title={t('setup.customItemsTitle')}>
      <ListCard>
        {fields.map(({ id, label, type, choices }, index) => (
          <StarterRow
            key={id}
            title={label}
            subtitle={choices.join(t('common.listSeparator')) || t(`customItem.types.${type}`)}
            isInvalid={errors.customItems?.[index] !== undefined}
            onRemove={() => remove(index)}
          >
            <FormTextField
              control={control}
              name={`customItems.${index}.label`}
              label={t('customItem.fields.label')}
            />
          </StarterRow>
        ))}
      </ListCard>
    </Section>
  );
}
