import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { goBack } from '@/navigation/goBack';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

function HeaderSurface({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

export function TabTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="title"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      className="shrink"
    >
      {title}
    </Text>
  );
}

interface TabHeaderProps {
  /** A TabTitle, alone or with a count or a control. */
  title: ReactNode;
  actions?: ReactNode;
  /** Rendered under the title row, without padding. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps) {
  return (
    <HeaderSurface>
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
        <View className="flex-1 flex-row items-center gap-2">{title}</View>
        {actions}
      </View>
      {children}
    </HeaderSurface>
  );
}

export interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Forms close; other screens go back. */
  leadingAction?: 'back' | 'close';
  onLeadingPress?: () => void;
  actions?: ReactNode;
  /** Rendered under the title row, without padding. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leadingAction = 'back',
  onLeadingPress = goBack,
  actions,
  children,
}: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderSurface>
      <View className="min-h-14 flex-row items-center px-2">
        <View className="min-w-11 grow basis-0 flex-row">
          <IconButton
            icon={leadingAction === 'back' ? 'chevron-left' : 'close'}
            label={t(`common.${leadingAction}`)}
            onPress={onLeadingPress}
          />
        </View>
        <View className="max-w-[60%] items-center py-1">
          {title && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className="text-center"
            >
              {title}
            </Text>
          )}
          {subtitle && (
            <Text variant="caption" color="muted" numberOfLines={2} className="text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="min-w-11 grow basis-0 flex-row items-center justify-end">{actions}</View>
      </View>
      {children}
    </HeaderSurface>
  );
}
