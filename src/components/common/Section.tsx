import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="secondary" isBold color="muted" className="px-1">
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
