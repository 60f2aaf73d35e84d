import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ListCard } from './Card';

/** A pulsing card of placeholder rows. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      accessible
      style={pulseStyle}
    >
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} className="flex-row items-center gap-3 py-3">
            <View className="size-10 rounded-full bg-inset" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-1/2 rounded-full bg-inset" />
              <View className="h-3 w-1/3 rounded-full bg-inset" />
            </View>
          </View>
        ))}
      </ListCard>
    </Animated.View>
  );
}
