import { useTranslation } from 'react-i18next';

import type { CustomItem, CustomValue } from '@/domain/customItem';

import { useFormatDate } from './useFormatDate';

export function useFormatCustomValue() {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();

  return function formatCustomValue(
    { type }: Pick<CustomItem, 'type'>,
    value: CustomValue,
  ): string {
    if (type === 'yesno') return t(value ? 'customItem.yes' : 'customItem.no');
    return type === 'date' ? formatDate(String(value), 'full') : String(value);
  };
}
