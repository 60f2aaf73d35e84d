import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useFormatDate } from '@/hooks/useFormatDate';
import { formatLoadedCount } from '@/hooks/usePagedItems';

import { BirthdayCard, OverdueCard } from './FollowUpCard';
import { useFollowUpLists } from './useFollowUpLists';

const TABS = ['overdue', 'birthdays'] as const;
type FollowUpTab = (typeof TABS)[number];

export function FollowUpScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const { today, ...lists } = useFollowUpLists();
  const [tab, setTab] = useState<FollowUpTab>('overdue');

  function getTabLabel(value: FollowUpTab): string {
    const name = t(`followUp.tabs.${value}`);
    return lists[value].data?.length ? `${name} ${formatLoadedCount(lists[value])}` : name;
  }

  const listProps = {
    header: lists[tab].data?.length ? (
      <Text variant="secondary" color="muted" className="px-1 pb-3">
        {t(`followUp.${tab}.description`, { month: formatDate(today, 'yearMonth') })}
      </Text>
    ) : null,
    emptyState: (
      <EmptyState
        icon={tab === 'overdue' ? 'account-heart' : 'cake-variant'}
        title={t(`followUp.${tab}.emptyTitle`)}
        message={t(`followUp.${tab}.emptyMessage`)}
      />
    ),
  };

  return (
    <Screen>
      <StackHeader title={t('followUp.title')}>
        <View className="px-4 pb-3">
          <SegmentedControl
            label={t('followUp.title')}
            options={TABS.map((value) => ({ value, label: getTabLabel(value) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      </StackHeader>
      {tab === 'overdue' && (
        <PagedList
          {...listProps}
          query={lists.overdue}
          renderItem={({ item }) => <OverdueCard customer={item} />}
        />
      )}
      {tab === 'birthdays' && (
        <PagedList
          {...listProps}
          query={lists.birthdays}
          renderItem={({ item }) => <BirthdayCard customer={item} today={today} />}
        />
      )}
    </Screen>
  );
}
