import { useTranslation } from 'react-i18next';

import { TabHeader, TabTitle } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

export default function SalesRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={<TabTitle title={t('common.tabs.sales')} />} />
    </Screen>
  );
}
