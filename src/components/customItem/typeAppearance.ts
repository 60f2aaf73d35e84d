import type { IconName } from '@/components/common/Icon';
import type { CustomItemType } from '@/domain/customItem';
import type { Tone } from '@/theme/colors';

export const TYPE_APPEARANCES: Record<CustomItemType, { icon: IconName; tone: Tone }> = {
  text: { icon: 'text', tone: 'info' },
  number: { icon: 'pound', tone: 'teal' },
  date: { icon: 'calendar-blank-outline', tone: 'pink' },
  yesno: { icon: 'check-circle-outline', tone: 'success' },
  choice: { icon: 'format-list-bulleted', tone: 'purple' },
};
