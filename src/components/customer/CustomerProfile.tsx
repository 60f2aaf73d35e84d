import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { calculateAge, type Birthday } from '@/domain/birthday';
import type { Customer } from '@/domain/customer';
import { toLocalDate } from '@/domain/date';
import { useToday } from '@/hooks/useClock';
import { useFormatCustomValue } from '@/hooks/useFormatCustomValue';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBirthday } from '@/i18n/formatBirthday';
import { routes } from '@/navigation/routes';
import { useListCustomItemsQuery } from '@/store/api/customItemApi';

interface Field {
  label: string;
  value: string | null;
}

function FieldCard({ fields }: { fields: Field[] }) {
  const filledFields = fields.filter(({ value }) => value !== null);
  return (
    <ListCard>
      {filledFields.map(({ label, value }) => (
        <View key={label} accessible className="gap-0.5 py-3">
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </ListCard>
  );
}

function ProfileFields({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { formatDate } = useFormatDate();
  const { phone, email, birthday, gender, address, memo, lastVisitDate, createdAt } = customer;

  function describeBirthday(value: Birthday): string {
    const date = formatBirthday(value, language);
    const age = calculateAge(value, today);
    return age === null ? date : t('customer.birthday.withAge', { date, age });
  }

  return (
    <FieldCard
      fields={[
        { label: t('customer.fields.phone'), value: phone },
        { label: t('customer.fields.email'), value: email },
        { label: t('customer.fields.birthday'), value: birthday && describeBirthday(birthday) },
        {
          label: t('customer.fields.gender'),
          value: gender === 'unset' ? null : t(`customer.genders.${gender}`),
        },
        { label: t('customer.fields.address'), value: address },
        { label: t('customer.fields.memo'), value: memo },
        {
          label: t('customer.detail.lastVisit'),
          value: lastVisitDate && formatDate(lastVisitDate, 'full'),
        },
        {
          label: t('customer.detail.registered'),
          value: formatDate(toLocalDate(new Date(createdAt)), 'full'),
        },
      ]}
    />
  );
}

function CustomValues({ values }: { values: Customer['custom'] }) {
  const { t } = useTranslation();
  const formatCustomValue = useFormatCustomValue();
  const { data: items = [] } = useListCustomItemsQuery();
  const fields = items.flatMap((item) => {
    const value = values[item.id];
    if (!item.active || value === undefined) return [];
    return [{ label: item.label, value: formatCustomValue(item, value) }];
  });

  if (fields.length === 0) return null;
  return (
    <Section title={t('customer.form.customItems')}>
      <FieldCard fields={fields} />
    </Section>
  );
}

export function CustomerProfile({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { id } = customer;
  return (
    <View className="gap-3">
      <ProfileFields customer={customer} />
      <CustomValues values={customer.custom} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="pencil-outline" tone="accent" />}
          title={t('customer.detail.editProfile')}
          onPress={() => router.push(routes.editCustomer({ id }))}
        />
        <ListRow
          leading={<IconTile icon="call-merge" tone="info" />}
          title={t('customer.detail.merge')}
          onPress={() => router.push(routes.mergeCustomers({ id }))}
        />
      </ListCard>
    </View>
  );
}
