import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView, useContentPadding } from '@/components/layout/Screen';
import { useListDuplicatePairsInfiniteQuery } from '@/store/api/mergeApi';

import { DuplicatePairCard } from './DuplicatePairCard';

export function DuplicateListScreen() {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const pairsQuery = useListDuplicatePairsInfiniteQuery();
  const pairs = pairsQuery.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <Screen>
      <StackHeader title={t('merge.duplicates.title')} />
      {pairs.length === 0 || pairsQuery.error ? (
        <ScreenScrollView>
          <QueryState query={pairsQuery}>
            {() => (
              <EmptyState
                icon="account-check"
                title={t('merge.duplicates.empty.title')}
                message={t('merge.duplicates.empty.message')}
              />
            )}
          </QueryState>
        </ScreenScrollView>
      ) : (
        <FlashList
          data={pairs}
          renderItem={({ item }) => <DuplicatePairCard pair={item} />}
          keyExtractor={({ first, second }) => `${first.id} ${second.id}`}
          ListHeaderComponent={
            <Text variant="secondary" color="muted" className="px-1">
              {t('merge.duplicates.intro')}
            </Text>
          }
          onEndReached={() => pairsQuery.hasNextPage && void pairsQuery.fetchNextPage()}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  );
}
