import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useDescribeCustomer } from '@/components/customer/useDescribeCustomer';
import type { MergeCandidate } from '@/domain/customerMerge';

const RECORD_KINDS = ['charts', 'reservations', 'sales'] as const;

export function MergeCandidateCard({ customer }: { customer: MergeCandidate }) {
  const { t } = useTranslation();
  const describeCustomer = useDescribeCustomer();
  return (
    <View accessible className="flex-1 items-center gap-1 rounded-card bg-card p-3">
      <Avatar name={customer.name} photoHash={customer.photoHash} size={52} />
      <Text isBold numberOfLines={3} className="text-center">
        {customer.name}
      </Text>
      <Text variant="caption" color="muted" className="grow text-center">
        {describeCustomer({ ...customer, phone: null })}
        {customer.phone && `\n${customer.phone}`}
      </Text>
      <View className="mt-1 self-stretch border-t border-border pt-2">
        {RECORD_KINDS.map((kind) => (
          <Text key={kind} variant="secondary" className="text-center">
            {t(`merge.counts.${kind}`, { count: customer.recordCounts[kind] })}
          </Text>
        ))}
      </View>
    </View>
  );
}
