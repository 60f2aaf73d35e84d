import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useLanguage } from '@/hooks/useLanguage';
import { routes } from '@/navigation/routes';
import { useExportCustomersMutation } from '@/store/api/dataTransferApi';

import { ExportRow } from './ExportRow';
import { RecordExportSection } from './RecordExportSection';

export function DataTransferScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [exportCustomers] = useExportCustomersMutation();

  return (
    <Screen>
      <StackHeader title={t('dataTransfer.title')} />
      <ScreenScrollView>
        <Section title={t('dataTransfer.sections.customers')}>
          <ListCard>
            <ListRow
              leading={<IconTile icon="file-import-outline" tone="accent" />}
              title={t('dataTransfer.importCustomers.title')}
              subtitle={t('dataTransfer.importCustomers.subtitle')}
              onPress={() => router.push(routes.importCustomers)}
            />
            <ListRow
              leading={<IconTile icon="call-merge" tone="teal" />}
              title={t('dataTransfer.duplicates.title')}
              subtitle={t('dataTransfer.duplicates.subtitle')}
              onPress={() => router.push(routes.duplicates)}
            />
            <ExportRow
              icon="account-multiple-outline"
              tone="info"
              title={t('dataTransfer.export.customers')}
              subtitle={t('dataTransfer.export.customersSubtitle')}
              onExport={() => exportCustomers(language).unwrap()}
            />
          </ListCard>
        </Section>
        <RecordExportSection />
        <Text variant="secondary" color="muted" className="px-1">
          {t('dataTransfer.export.hint')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
