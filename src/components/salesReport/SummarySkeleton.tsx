import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const BAR_HEIGHTS = [40, 64, 52, 88, 72, 104, 60, 80];

/** A placeholder in the shape of the total and its graph. */
export function SummarySkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-12 pb-6 pt-2"
    >
      <View className="h-8 w-40 self-center rounded-full bg-inset" />
      <View className="flex-row items-end gap-3 px-4">
        {BAR_HEIGHTS.map((height) => (
          <View key={height} className="flex-1 rounded-t bg-inset" style={{ height }} />
        ))}
      </View>
    </View>
  );
}
