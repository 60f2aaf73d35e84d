import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { FieldError } from '@/components/common/FieldError';
import { ListRow } from '@/components/common/ListRow';
import { Skeleton } from '@/components/common/Skeleton';
import type { CustomerSelection } from '@/domain/customerSelection';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useGetCustomerQuery, useGetCustomerStatsQuery } from '@/store/api/customerApi';

interface CustomerDescription {
  title: string;
  subtitle: string;
  avatarName?: string;
  photoHash?: string | null;
}

/** Returns null without a selection, and undefined while the customer loads. */
function useCustomerDescription(
  selection: CustomerSelection | null,
): CustomerDescription | null | undefined {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();
  const customerId = selection?.type === 'existing' ? selection.id : skipToken;
  const { currentData: customer, error } = useGetCustomerQuery(customerId);
  const { currentData: stats } = useGetCustomerStatsQuery(customerId);

  if (!selection) return null;
  if (selection.type === 'new') {
    const details = [t('reservation.customer.new'), selection.nameReading, selection.phone];
    const subtitle = details.filter(Boolean).join(' · ');
    return { title: selection.name, subtitle, avatarName: selection.name };
  }
  if (customer === undefined) {
    return error ? { title: t('errors.loadTitle'), subtitle: '' } : undefined;
  }
  if (customer === null || customer.deleted) {
    return { title: t('common.deletedCustomer'), subtitle: '' };
  }

  const { name, photoHash, lastVisitDate } = customer;
  let subtitle: string = t('reservation.customer.noVisits');
  if (lastVisitDate) {
    const date = formatShortDate(lastVisitDate);
    subtitle = stats?.visitCount
      ? t('reservation.customer.visits', { count: stats.visitCount, date })
      : t('reservation.customer.lastVisit', { date });
  }
  return { title: name, subtitle, avatarName: name, photoHash };
}

interface CustomerPickerCardProps {
  selection: CustomerSelection | null;
  /** Replaces "Choose a customer" and its hint while `selection` is null. */
  placeholder?: { title: string; subtitle: string };
  error?: string;
  /** Omitted when the customer cannot be changed. */
  onPress?: () => void;
  /** Rendered inside the card, under the customer. */
  children?: ReactNode;
}

/** Shows a form's customer. `onPress` opens a CustomerPickerSheet. */
export function CustomerPickerCard({
  selection,
  placeholder,
  error,
  onPress,
  children,
}: CustomerPickerCardProps) {
  const { t } = useTranslation();
  const description = useCustomerDescription(selection);
  if (description === undefined) return <Skeleton rowCount={1} />;

  const { title, subtitle } = description ??
    placeholder ?? {
      title: t('reservation.customer.choose'),
      subtitle: t('reservation.customer.chooseHint'),
    };

  return (
    <View>
      <View
        className={`rounded-card border bg-card px-[15px] py-0.5 ${error ? 'border-danger' : 'border-card'}`}
      >
        <ListRow
          leading={
            <Avatar name={description?.avatarName ?? ''} photoHash={description?.photoHash} />
          }
          title={title}
          subtitle={subtitle}
          onPress={onPress}
        />
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}
