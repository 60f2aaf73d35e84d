import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Card } from '@/components/common/Card';
import type { Chart } from '@/domain/chart';
import { routes } from '@/navigation/routes';

import { ChartPhotos } from './ChartPhotos';
import { ChartSummary } from './ChartSummary';

/** The text opens the chart, and a photo opens the viewer. */
export function ChartCard({ chart }: { chart: Chart }) {
  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        onPress={() => router.push(routes.editChart({ id: chart.id }))}
        className="-m-4 p-4 active:opacity-60"
      >
        <ChartSummary chart={chart} />
      </Pressable>
      <ChartPhotos hashes={chart.photoHashes} />
    </Card>
  );
}
