import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { TagPill } from '@/components/tag/TagPill';
import type { CustomerListItem } from '@/domain/customerSearch';
import type { LocalDate } from '@/domain/date';
import type { Tag } from '@/domain/tag';
import { useFormatDate } from '@/hooks/useFormatDate';
import { routes } from '@/navigation/routes';

import { SearchMatchText } from './SearchMatchText';

interface CustomerRowProps {
  customer: CustomerListItem;
  allTags: Tag[];
  today: LocalDate;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  allTags,
  today,
}: CustomerRowProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();
  const { id, name, nameReading, phone, photoHash, tagIds, lastVisitDate, match } = customer;
  const [firstTag, ...otherTags] = allTags.filter((tag) => tagIds.includes(tag.id));

  function describeLastVisit(): string {
    if (lastVisitDate === null) return t('customer.list.noVisits');
    return lastVisitDate === today ? t('common.today') : formatShortDate(lastVisitDate);
  }

  const subtitle = nameReading ?? phone;
  const lastVisit = (
    <Text variant="secondary" color="muted">
      {describeLastVisit()}
    </Text>
  );

  return (
    <Pressable
      role="button"
      onPress={() => router.push(routes.customer(id))}
      className="min-h-16 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <Avatar name={name} photoHash={photoHash} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text isBold numberOfLines={1} className="shrink">
            {name}
          </Text>
          {firstTag && (
            <View className="max-w-[40%]">
              <TagPill tag={firstTag} />
            </View>
          )}
          {otherTags.length > 0 && (
            <Text variant="caption" color="muted">{`+${otherTags.length}`}</Text>
          )}
        </View>
        {match && <SearchMatchText match={match} />}
        {!match && subtitle !== null && (
          <View className="flex-row gap-2">
            <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1">
              {subtitle}
            </Text>
            {lastVisit}
          </View>
        )}
      </View>
      {!match && subtitle === null && lastVisit}
    </Pressable>
  );
});
