import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCardSegment } from '@/components/common/Card';
import { FollowUpRow } from '@/components/followUp/FollowUpRow';
import { TabHeader, TabTitle } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { formatInteger } from '@/domain/money';
import { parseSearchTerms } from '@/domain/search';
import type { Tag } from '@/domain/tag';
import { useToday } from '@/hooks/useClock';
import { useCustomerSearch } from '@/hooks/useCustomerSearch';
import { formatLoadedCount } from '@/hooks/usePagedItems';
import { usePreferences } from '@/hooks/usePreferences';
import { useCountCustomersQuery } from '@/store/api/customerApi';
import { useListTagsQuery } from '@/store/api/tagApi';

import { CustomerListHeader } from './CustomerListHeader';
import { ChartSearchProgress, NoCustomersState, NoResultsState } from './CustomerListStates';
import { CustomerRow } from './CustomerRow';
import { useTagFilter } from './useTagFilter';

const NO_TAGS: Tag[] = [];

function SearchableCustomerList() {
  const today = useToday();
  const { customerSort: sort } = usePreferences();
  const { data: allTags = NO_TAGS } = useListTagsQuery();
  const tagFilter = useTagFilter(allTags);
  const { tagIds } = tagFilter;
  const [typedText, setTypedText] = useState('');
  // Keystrokes that arrive during a render collapse into one search.
  const text = useDeferredValue(typedText);
  const search = useCustomerSearch({ text, tagIds, sort });
  const { data: taggedCount } = useCountCustomersQuery(tagIds);

  const rowCount = search.data?.length ?? 0;
  const isSearching = parseSearchTerms(text).length > 0;
  const isSearchingCharts = search.isSearchingCharts && !search.error;
  const hasFollowUpRow = !isSearching && tagIds.length === 0 && rowCount > 0;
  const taggedCountText = taggedCount === undefined ? undefined : formatInteger(taggedCount);

  return (
    <Screen>
      <CustomerListHeader
        countText={isSearching ? formatLoadedCount(search) : taggedCountText}
        text={typedText}
        onChangeText={setTypedText}
        allTags={allTags}
        tagFilter={tagFilter}
      />
      <PagedList
        query={search}
        scrollResetKey={[text, sort, ...tagIds].join()}
        header={hasFollowUpRow ? <FollowUpRow /> : null}
        footer={isSearchingCharts ? <ChartSearchProgress /> : null}
        emptyState={<NoResultsState text={text} tagFilter={tagFilter} />}
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
            <CustomerRow customer={item} allTags={allTags} today={today} />
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}

export function CustomerListScreen() {
  const { t } = useTranslation();
  const { data: customerCount } = useCountCustomersQuery([]);

  if (customerCount !== 0) return <SearchableCustomerList />;
  return (
    <Screen>
      <TabHeader title={<TabTitle title={t('common.tabs.customers')} />} />
      <ScreenScrollView>
        <NoCustomersState />
      </ScreenScrollView>
    </Screen>
  );
}
