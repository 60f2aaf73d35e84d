import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { useDescribeCustomer } from '@/components/customer/useDescribeCustomer';
import type { DuplicatePair } from '@/domain/customerMerge';
import { routes } from '@/navigation/routes';

export function DuplicatePairCard({ pair }: { pair: DuplicatePair }) {
  const { t } = useTranslation();
  const describeCustomer = useDescribeCustomer();
  const { first, second, matches } = pair;

  return (
    <Pressable
      role="button"
      onPress={() => router.push(routes.mergeCustomers({ id: first.id, otherId: second.id }))}
      className="mt-3 rounded-card bg-card px-4 pb-1 pt-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {matches.map((match) => (
            <Pill key={match} tone="accent" label={t(`merge.duplicates.matches.${match}`)} />
          ))}
        </View>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
      {[first, second].map((customer) => (
        <ListRow
          key={customer.id}
          leading={<Avatar name={customer.name} photoHash={customer.photoHash} size={40} />}
          title={customer.name}
          subtitle={describeCustomer(customer)}
        />
      ))}
    </Pressable>
  );
}
