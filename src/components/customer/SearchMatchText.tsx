import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import type { SearchMatch } from '@/domain/customerSearch';
import { buildSearchExcerpt } from '@/domain/searchExcerpt';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useListCustomItemsQuery } from '@/store/api/customItemApi';

/** Where a search matched, and the text there with the match emphasized. */
export function SearchMatchText({ match }: { match: SearchMatch }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();
  const { data: customItems } = useListCustomItemsQuery(undefined, {
    skip: match.source !== 'customItem',
  });
  // A birthday without a year is stored with a leading "--".
  const text = match.source === 'birthday' ? match.text.replace('--', '') : match.text;
  const { before, matched, after } = buildSearchExcerpt(text, match.term);

  function getSourceLabel(): string | undefined {
    switch (match.source) {
      case 'chart':
        return t('customer.search.chartSource', { date: formatShortDate(match.date) });
      case 'customItem':
        return customItems?.find(({ id }) => id === match.itemId)?.label;
      case 'yesNoItem':
        return t('customer.form.customItems');
      default:
        return t(`customer.fields.${match.source}`);
    }
  }

  return (
    <>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {getSourceLabel()}
      </Text>
      <Text variant="secondary" numberOfLines={1}>
        {before}
        <Text variant="secondary" isBold color="accentText" className="bg-accentTint">
          {matched}
        </Text>
        {after}
      </Text>
    </>
  );
}
