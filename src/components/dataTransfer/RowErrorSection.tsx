import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { groupBy } from '@/domain/collections';
import type { RowError } from '@/domain/import/parseRow';
import { formatRowNumbers } from '@/domain/import/rowNumbers';

export function RowErrorSection({ rowErrors }: { rowErrors: RowError[] }) {
  const { t } = useTranslation();
  if (rowErrors.length === 0) return null;

  return (
    <Section title={t('dataTransfer.preview.rowErrors')}>
      <ListCard>
        {Array.from(
          groupBy(rowErrors, ({ cause }) => cause),
          ([cause, errors]) => (
            <View key={cause} accessible className="py-3">
              <Text isBold color="danger">
                {t(`dataTransfer.rowErrors.${cause}`)}
              </Text>
              <Text variant="secondary" color="muted">
                {t('dataTransfer.preview.rowNumbers', {
                  count: errors.length,
                  rowNumbers: formatRowNumbers(errors.map(({ rowNumber }) => rowNumber)),
                })}
              </Text>
            </View>
          ),
        )}
      </ListCard>
    </Section>
  );
}
