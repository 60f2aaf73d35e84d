import { View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';

import { PlusGradient } from './PlusGradient';

/** An icon on an amber disc with a halo. */
export function PlusEmblem({ icon, size }: { icon: IconName; size: number }) {
  return (
    <View
      className="rounded-full bg-accentTint"
      style={{ width: size, height: size, padding: size * 0.12 }}
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
        <PlusGradient />
        <Icon name={icon} size={Math.round(size * 0.38)} color="onAccent" />
      </View>
    </View>
  );
}
