import { View } from 'react-native';

import { Text } from './Text';

/** Figures side by side, each above its label. They wrap when they do not fit. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="grow items-center">
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
