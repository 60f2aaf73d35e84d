import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { openPhotoViewer } from '@/components/photo/openPhotoViewer';
import { TagPill } from '@/components/tag/TagPill';
import { calculateAge } from '@/domain/birthday';
import type { Customer } from '@/domain/customer';
import { countCodePoints } from '@/domain/validation';
import { useToday } from '@/hooks/useClock';
import { useListTagsQuery } from '@/store/api/tagApi';

/** A longer name is set in the smaller heading size. */
const MAX_TITLE_LENGTH = 20;

export function CustomerIdentity({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: allTags = [] } = useListTagsQuery();
  const { name, nameReading, birthday, photoHash, tagIds } = customer;
  const age = birthday === null ? null : calculateAge(birthday, today);
  const tags = allTags.filter(({ id }) => tagIds.includes(id));
  const avatar = <Avatar name={name} photoHash={photoHash} size={72} />;

  return (
    <View className="flex-row items-center gap-4">
      {photoHash === null ? (
        avatar
      ) : (
        <Pressable
          role="button"
          aria-label={t('customer.detail.viewPhoto')}
          onPress={() => openPhotoViewer([photoHash])}
          className="active:opacity-70"
        >
          {avatar}
        </Pressable>
      )}
      <View className="flex-1">
        {nameReading !== null && (
          <Text variant="secondary" color="muted">
            {nameReading}
          </Text>
        )}
        <Text
          role="heading"
          variant={countCodePoints(name) > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {name}
        </Text>
        {(tags.length > 0 || age !== null) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {tags.map((tag) => (
              <TagPill key={tag.id} tag={tag} />
            ))}
            {age !== null && <Pill label={t('customer.birthday.age', { age })} />}
          </View>
        )}
      </View>
    </View>
  );
}
