import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import type { Chart } from '@/domain/chart';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useSnackbar } from '@/hooks/useSnackbar';

import { ChartSummary } from './ChartSummary';

interface PreviousChartRowProps {
  chart: Chart;
  onStart: (chart: Chart) => void;
}

/** Shows the previous chart in a sheet, from which the owner can copy it into the form. */
export function PreviousChartRow({ chart, onStart }: PreviousChartRowProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();
  const { showSuccess } = useSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function copyChart() {
    setIsSheetOpen(false);
    onStart(chart);
    showSuccess(t('chart.previous.copied'));
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('chart.previous.open')}
          value={formatShortDate(chart.date)}
          leading={<IconTile icon="history" tone="accent" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t('chart.previous.title')} onClose={() => setIsSheetOpen(false)}>
          <View className="gap-4">
            <View className="rounded-field border border-border p-3">
              <ChartSummary chart={chart} />
            </View>
            <Button icon="content-copy" label={t('chart.previous.copy')} onPress={copyChart} />
          </View>
        </Sheet>
      )}
    </>
  );
}
