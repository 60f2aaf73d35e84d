import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import type { ImportColumn } from '@/domain/import/columns';
import type { ImportedCustomer } from '@/domain/import/parseRow';
import { useFormatCustomValue } from '@/hooks/useFormatCustomValue';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBirthday } from '@/i18n/formatBirthday';

interface SampleCustomerRowProps {
  customer: ImportedCustomer;
  columns: ImportColumn[];
}

export function SampleCustomerRow({ customer, columns }: SampleCustomerRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatCustomValue = useFormatCustomValue();
  const { profile, tagNames, customValues } = customer;
  const { name, nameReading, phone, email, birthday, address, alertNote, memo } = profile;
  const customTexts = customValues.map(({ columnIndex, value }) => {
    const target = columns.find(({ index }) => index === columnIndex)?.target;
    if (target?.kind !== 'customItem') return null;
    return t('dataTransfer.preview.customValue', {
      label: target.label,
      value: formatCustomValue(target, value),
    });
  });
  const details = [
    nameReading,
    phone,
    email,
    birthday && formatBirthday(birthday, language),
    address,
    ...tagNames,
    ...customTexts,
    alertNote,
    memo,
  ];
  return (
    <View accessible className="flex-row gap-3 py-3">
      <Avatar name={name} size={40} />
      <View className="flex-1 justify-center">
        <Text isBold>{name}</Text>
        <Text variant="secondary" color="muted" numberOfLines={5}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
