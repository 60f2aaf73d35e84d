import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import {
  BLANK_CHOICE_ROW,
  type CustomItemFormValues,
  type ParsedCustomItemForm,
} from '@/domain/customItemForm';

interface ChoiceFieldsProps {
  control: Control<CustomItemFormValues, unknown, ParsedCustomItemForm>;
  hasValues: boolean;
}

export function ChoiceFields({ control, hasValues }: ChoiceFieldsProps) {
  const { t } = useTranslation();
  const { fields: rows, append, remove, swap } = useFieldArray({ control, name: 'choiceRows' });

  return (
    <Section title={t('customItem.fields.choices')}>
      <Card className="gap-3 pb-2">
        {rows.map(({ id }, index) => {
          const position = { number: index + 1 };
          return (
            <View key={id} className="-mr-3 flex-row items-start">
              <FormTextField
                control={control}
                name={`choiceRows.${index}.name`}
                label={t('customItem.fields.choice', position)}
                className="mr-1 flex-1"
              />
              <View className="flex-row pt-2">
                <IconButton
                  icon="arrow-up"
                  color="muted"
                  label={t('customItem.moveChoiceUp', position)}
                  isDisabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  icon="minus-circle-outline"
                  color="danger"
                  label={t('customItem.removeChoice', position)}
                  isDisabled={rows.length === 1}
                  onPress={() => remove(index)}
                />
              </View>
            </View>
          );
        })}
        <Button
          variant="text"
          icon="plus"
          label={t('customItem.addChoice')}
          onPress={() => append(BLANK_CHOICE_ROW, { focusName: `choiceRows.${rows.length}.name` })}
        />
      </Card>
      {hasValues && (
        <Text variant="secondary" color="muted" className="px-1">
          {t('customItem.choicesHint')}
        </Text>
      )}
    </Section>
  );
}
