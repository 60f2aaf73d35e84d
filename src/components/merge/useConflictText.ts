import { useTranslation } from 'react-i18next';

import type { Gender } from '@/domain/customer';
import {
  getUnchosenSide,
  type MergeChoices,
  type MergeConflict,
  type MergeSide,
} from '@/domain/customerMerge';
import type { CustomItem } from '@/domain/customItem';
import { getToday } from '@/domain/date';
import { useFormatCustomValue } from '@/hooks/useFormatCustomValue';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBirthday } from '@/i18n/formatBirthday';

export function useConflictText(customItems: CustomItem[]) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatDate();
  const formatCustomValue = useFormatCustomValue();
  const itemsById = new Map(customItems.map((item) => [item.id, item]));

  function getLabel({ type, key }: MergeConflict): string {
    if (type === 'custom') return itemsById.get(key)?.label ?? '';
    return t(`customer.fields.${key === 'photoHash' ? 'photo' : key}`);
  }

  function formatValue({ type, key, values }: MergeConflict, side: MergeSide): string {
    if (type === 'custom') {
      return formatCustomValue(itemsById.get(key) ?? { type: 'text' }, values[side]);
    }
    if (key === 'birthday') return formatBirthday(values[side], language);
    return key === 'gender' ? t(`customer.genders.${values[side] as Gender}`) : values[side];
  }

  /** Lists the values that were not chosen, other than a photo. Returns null without any. */
  function buildMemoNote(conflicts: MergeConflict[], choices: MergeChoices): string | null {
    const lines = conflicts
      .filter(({ key }) => key !== 'photoHash')
      .map((conflict) =>
        t('merge.memoLine', {
          label: getLabel(conflict),
          value: formatValue(conflict, getUnchosenSide(choices, conflict.key)),
        }),
      );
    const heading = t('merge.memoHeading', { date: formatDate(getToday(), 'full') });
    return lines.length === 0 ? null : [heading, ...lines].join('\n');
  }

  return { getLabel, formatValue, buildMemoNote };
}
