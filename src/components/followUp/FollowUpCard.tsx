import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { CustomerActions } from '@/components/customer/CustomerActions';
import { calculateAge, toBirthdayDate } from '@/domain/birthday';
import type { Customer } from '@/domain/customer';
import type { LocalDate } from '@/domain/date';
import type { OverdueCustomer } from '@/domain/followUp';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useFormatDuration } from '@/hooks/useFormatDuration';
import { routes } from '@/navigation/routes';

interface FollowUpCardProps {
  customer: Customer;
  description: string;
  badge: ReactNode;
}

function FollowUpCard({ customer, description, badge }: FollowUpCardProps) {
  return (
    <Card className="mb-3 gap-3">
      <Pressable
        role="button"
        onPress={() => router.push(routes.customer(customer.id))}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={customer.name} photoHash={customer.photoHash} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text isBold numberOfLines={2} className="flex-1">
              {customer.name}
            </Text>
            {badge}
          </View>
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        </View>
      </Pressable>
      <CustomerActions customer={customer} variant="list" />
    </Card>
  );
}

export function OverdueCard({ customer }: { customer: OverdueCustomer }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();
  const formatDuration = useFormatDuration();
  const { overdueDays, medianVisitIntervalDays } = customer;
  return (
    <FollowUpCard
      customer={customer}
      description={t('followUp.overdue.pattern', {
        date: formatShortDate(customer.lastVisitDate),
        interval: formatDuration(medianVisitIntervalDays),
      })}
      badge={
        <Pill
          tone="accent"
          label={t('followUp.overdue.badge', { duration: formatDuration(overdueDays) })}
        />
      }
    />
  );
}

export function BirthdayCard({ customer, today }: { customer: Customer; today: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const { birthday } = customer;
  if (birthday === null) return null;

  const date = formatDate(toBirthdayDate(birthday), 'monthDay');
  const age = calculateAge(birthday, `${today.slice(0, 4)}-12-31`);
  const day = birthday.slice(-2);
  const currentDay = today.slice(-2);
  const tense = day < currentDay ? 'turned' : 'turns';
  return (
    <FollowUpCard
      customer={customer}
      description={age === null ? date : t(`followUp.birthdays.${tense}`, { date, age })}
      badge={
        day === currentDay && <Pill tone="pink" icon="cake-variant" label={t('common.today')} />
      }
    />
  );
}
