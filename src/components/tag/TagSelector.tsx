import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { QueryState } from '@/components/common/QueryState';
import { useListTagsQuery } from '@/store/api/tagApi';

import { getTagDotColor } from './getTagTone';
import { TagSheet } from './TagSheet';

interface TagSelectorProps {
  value: string[];
  onChange: (tagIds: string[]) => void;
}

/** A chip for each tag, and one that creates a tag and selects it. */
export function TagSelector({ value, onChange }: TagSelectorProps) {
  const { t } = useTranslation();
  const tagsQuery = useListTagsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleTag(tagId: string) {
    onChange(value.includes(tagId) ? value.filter((id) => id !== tagId) : [...value, tagId]);
  }

  return (
    <QueryState query={tagsQuery} skeleton={<View className="h-11" />}>
      {(tags) => (
        <View className="flex-row flex-wrap gap-x-2">
          {tags.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              icon={value.includes(id) ? 'check' : undefined}
              dotColor={getTagDotColor(color)}
              isSelected={value.includes(id)}
              onPress={() => toggleTag(id)}
            />
          ))}
          <Chip icon="plus" label={t('tag.newTitle')} onPress={() => setIsSheetOpen(true)} />
          {isSheetOpen && (
            <TagSheet allTags={tags} onSaved={toggleTag} onClose={() => setIsSheetOpen(false)} />
          )}
        </View>
      )}
    </QueryState>
  );
}
