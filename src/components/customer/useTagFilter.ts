import { useState } from 'react';

import type { Tag } from '@/domain/tag';
import { useFeatureGate, useHasFeature } from '@/hooks/useSubscription';

/** Holds the selected tags. More than one needs a subscription; a lapse keeps only the first. */
export function useTagFilter(allTags: Tag[]) {
  const requireFeature = useFeatureGate();
  const canSelectSeveral = useHasFeature('multiTagFilter');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const existingIds = selectedIds.filter((tagId) => allTags.some(({ id }) => id === tagId));
  const tagIds = canSelectSeveral ? existingIds : existingIds.slice(0, 1);
  if (tagIds.length < selectedIds.length) setSelectedIds(tagIds);

  function toggleTag(tagId: string) {
    if (tagIds.includes(tagId)) setSelectedIds(tagIds.filter((id) => id !== tagId));
    else if (tagIds.length === 0 || requireFeature('multiTagFilter')) {
      setSelectedIds([...tagIds, tagId]);
    }
  }

  return { tagIds, toggleTag, clearTags: () => setSelectedIds([]) };
}

export type TagFilter = ReturnType<typeof useTagFilter>;
