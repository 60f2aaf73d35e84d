import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getAppConfig } from '@/adapters/appConfig';
import { BackupRow } from '@/components/backup/BackupRow';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TabHeader, TabTitle } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { PasscodeRow } from '@/components/passcode/PasscodeRow';
import { PlusBanner } from '@/components/plus/PlusBanner';
import { SubscriptionRow } from '@/components/plus/SubscriptionRow';
import { ReminderPermissionNotice } from '@/components/reminder/ReminderPermissionNotice';
import { excludeHiddenProducts } from '@/domain/product';
import { routes } from '@/navigation/routes';
import { useListCustomItemsQuery } from '@/store/api/customItemApi';
import { useListProductsQuery } from '@/store/api/productApi';
import { useListTagsQuery } from '@/store/api/tagApi';

import { DisplaySection } from './DisplaySection';

function BusinessSection() {
  const { t } = useTranslation();
  const { data: products } = useListProductsQuery();
  const { data: tags } = useListTagsQuery();
  const { data: customItems } = useListCustomItemsQuery();
  return (
    <Section title={t('other.sections.business')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="storefront-outline" tone="accent" />}
          title={t('product.listTitle')}
          value={products && String(excludeHiddenProducts(products).length)}
          onPress={() => router.navigate(routes.products)}
        />
        <ListRow
          leading={<IconTile icon="tag-outline" tone="info" />}
          title={t('other.tags')}
          value={tags && String(tags.length)}
          onPress={() => router.navigate(routes.tags)}
        />
        <ListRow
          leading={<IconTile icon="format-list-bulleted-type" tone="success" />}
          title={t('other.customItems')}
          value={customItems && String(customItems.filter(({ active }) => active).length)}
          onPress={() => router.navigate(routes.customItems)}
        />
        <ListRow
          leading={<IconTile icon="card-account-details-outline" tone="purple" />}
          title={t('receipt.shop.title')}
          onPress={() => router.navigate(routes.shop)}
        />
      </ListCard>
    </Section>
  );
}

function DataSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('other.sections.data')}>
      <ListCard>
        <PasscodeRow />
        <BackupRow />
        <ListRow
          leading={<IconTile icon="swap-vertical" tone="success" />}
          title={t('other.dataTransfer')}
          onPress={() => router.navigate(routes.dataTransfer)}
        />
      </ListCard>
    </Section>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('other.sections.about')}>
      <ListCard>
        <SubscriptionRow />
        <ListRow
          leading={<IconTile icon="lightbulb-on-outline" tone="teal" />}
          title={t('other.featureRequest')}
          onPress={() => router.navigate(routes.featureRequest)}
        />
        <ListRow
          leading={<IconTile icon="information-outline" tone="neutral" />}
          title={t('other.version')}
          value={getAppConfig().version}
        />
      </ListCard>
    </Section>
  );
}

export function OtherScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={<TabTitle title={t('common.tabs.other')} />} />
      <ScreenScrollView>
        <ReminderPermissionNotice />
        <PlusBanner />
        <BusinessSection />
        <DataSection />
        <DisplaySection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
