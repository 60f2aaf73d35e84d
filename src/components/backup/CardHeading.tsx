import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/theme/colors';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function CardHeading({ icon, tone, title, subtitle }: CardHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} size={48} />
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="secondary" color="muted">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
