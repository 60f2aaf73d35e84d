import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { formatLoadedCount } from '@/hooks/usePagedItems';
import { routes } from '@/navigation/routes';

import { useFollowUpLists } from './useFollowUpLists';

/** The entry to Follow-up, which scrolls away with the customer list. */
export function FollowUpRow() {
  const { t } = useTranslation();
  const { overdue, birthdays } = useFollowUpLists();
  const hasCustomers = Boolean(overdue.data?.length) || Boolean(birthdays.data?.length);
  const summary = t('followUp.summary', {
    overdueCount: formatLoadedCount(overdue),
    birthdayCount: formatLoadedCount(birthdays),
  });
  return (
    <ListCard className="mb-3">
      <ListRow
        leading={<IconTile icon="account-heart-outline" tone="pink" size={44} />}
        title={t('followUp.title')}
        subtitle={hasCustomers ? summary : t('followUp.hint')}
        onPress={() => router.push(routes.followUp)}
      />
    </ListCard>
  );
}
