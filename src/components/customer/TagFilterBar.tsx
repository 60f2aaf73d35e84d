import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SCREEN_PADDING } from '@/components/layout/Screen';
import { getTagDotColor } from '@/components/tag/getTagTone';
import type { Tag } from '@/domain/tag';

import type { TagFilter } from './useTagFilter';

export function TagFilterBar({ allTags, filter }: { allTags: Tag[]; filter: TagFilter }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingVertical: 6, gap: 6 }}
    >
      <Chip
        label={t('customer.list.allTags')}
        isSelected={filter.tagIds.length === 0}
        onPress={filter.clearTags}
      />
      {allTags.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          icon={filter.tagIds.includes(id) ? 'check' : undefined}
          dotColor={getTagDotColor(color)}
          isSelected={filter.tagIds.includes(id)}
          onPress={() => filter.toggleTag(id)}
        />
      ))}
    </ScrollView>
  );
}
