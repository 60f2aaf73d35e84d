import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  /** A row with a subtitle has a bold title. */
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  value,
  titleColor,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text isBold={subtitle !== undefined} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="secondary"
          color="muted"
          numberOfLines={2}
          className="max-w-[45%] text-right"
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
