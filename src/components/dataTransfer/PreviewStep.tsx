import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Section } from '@/components/common/Section';
import { StatRow } from '@/components/common/StatRow';
import { Text } from '@/components/common/Text';
import type { ImportSource } from '@/domain/import/parseRow';
import { formatInteger } from '@/domain/money';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import type { ImportResult } from '@/services/import/importCustomers';
import type { ImportPreview } from '@/services/import/previewImport';

import { ImportStepLayout } from './ImportStepLayout';
import { RowErrorSection } from './RowErrorSection';
import { SampleCustomerRow } from './SampleCustomerRow';
import { useImport } from './useImport';

function PreviewDetails({ source, preview }: { source: ImportSource; preview: ImportPreview }) {
  const { t } = useTranslation();
  const { newCount, existingCount, leftoverCount, rowErrors, sampleCustomers } = preview;
  const skippedHeaders = source.columns
    .filter(({ target }) => target.kind === 'skip')
    .map(({ header }) => header);
  const notices = [
    newCount === 0 && t('dataTransfer.preview.nothingNew'),
    skippedHeaders.length > 0 &&
      t('dataTransfer.preview.skippedColumns', {
        headers: skippedHeaders.join(t('common.listSeparator')),
      }),
    leftoverCount > 0 && t('dataTransfer.preview.leftovers', { count: leftoverCount }),
  ].filter((message) => message !== false);

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: t('dataTransfer.preview.newCount'), value: formatInteger(newCount) },
            { label: t('dataTransfer.preview.existingCount'), value: formatInteger(existingCount) },
            { label: t('dataTransfer.preview.errorCount'), value: formatInteger(rowErrors.length) },
          ]}
        />
      </Card>
      {notices.map((message) => (
        <Notice key={message} tone="info" icon="information-outline" message={message} />
      ))}
      <RowErrorSection rowErrors={rowErrors} />
      {newCount > 0 && (
        <Section title={t('dataTransfer.preview.sample')}>
          <ListCard>
            {sampleCustomers.map((customer, index) => (
              <SampleCustomerRow key={index} customer={customer} columns={source.columns} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

interface PreviewStepProps {
  source: ImportSource;
  preview: ImportPreview;
  onBack: () => void;
  onImported: (result: ImportResult) => void;
}

export function PreviewStep({ source, preview, onBack, onImported }: PreviewStepProps) {
  const { t } = useTranslation();
  const importAction = useImport(source, onImported);
  useAndroidBackButton(onBack);

  const footer = importAction.isRunning ? (
    <View className="min-h-[50px] flex-1 justify-center gap-2">
      <Text variant="secondary" color="muted">
        {t('dataTransfer.preview.progress')}
      </Text>
      <ProgressBar label={t('dataTransfer.preview.progress')} progress={importAction.progress} />
    </View>
  ) : (
    <>
      <Button variant="secondary" label={t('common.back')} onPress={onBack} className="flex-1" />
      <Button
        label={t('dataTransfer.preview.start', { count: preview.newCount })}
        onPress={importAction.run}
        isDisabled={preview.newCount === 0}
        className="flex-[2]"
      />
    </>
  );

  return (
    <ImportStepLayout step="preview" footer={footer}>
      <PreviewDetails source={source} preview={preview} />
    </ImportStepLayout>
  );
}
