import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useListDuplicatePairsInfiniteQuery } from '@/store/api/mergeApi';

import { DuplicatePairCard } from './DuplicatePairCard';

export function DuplicateListScreen() {
  const { t } = useTranslation();
  const pairs = usePagedItems(useListDuplicatePairsInfiniteQuery());

  return (
    <Screen>
      <StackHeader title={t('merge.duplicates.title')} />
      <PagedList
        query={pairs}
        renderItem={({ item }) => <DuplicatePairCard pair={item} />}
        header={
          pairs.data?.length ? (
            <Text variant="secondary" color="muted" className="px-1">
              {t('merge.duplicates.intro')}
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="account-check"
            title={t('merge.duplicates.empty.title')}
            message={t('merge.duplicates.empty.message')}
          />
        }
      />
    </Screen>
  );
}
