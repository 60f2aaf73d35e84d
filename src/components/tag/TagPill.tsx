import { Pill } from '@/components/common/Pill';
import type { Tag } from '@/domain/tag';

import { getTagTone } from './getTagTone';

export function TagPill({ tag }: { tag: Pick<Tag, 'name' | 'color'> }) {
  return <Pill label={tag.name} tone={getTagTone(tag.color)} />;
}
