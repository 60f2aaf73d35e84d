import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Fits a section of a screen that has other content. */
  isCompact?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact = false, children }: EmptyStateProps) {
  return (
    <View
      className={`items-center justify-center px-6 ${isCompact ? 'gap-2 py-4' : 'grow gap-3 py-8'}`}
    >
      <Illustration icon={icon} size={isCompact ? 80 : 136} />
      <Text
        role="heading"
        variant={isCompact ? 'body' : 'heading'}
        isBold
        className="pt-1 text-center"
      >
        {title}
      </Text>
      {message && (
        <Text
          variant={isCompact ? 'secondary' : 'body'}
          color="muted"
          className="max-w-[300px] text-center"
        >
          {message}
        </Text>
      )}
      {children && <View className="w-full max-w-[240px] gap-2 pt-2">{children}</View>}
    </View>
  );
}
