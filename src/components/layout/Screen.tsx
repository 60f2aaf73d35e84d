import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SCREEN_PADDING = 16;

export function Screen({ children }: { children: ReactNode }) {
  return <View className="flex-1 bg-background">{children}</View>;
}

/** Returns the padding of a screen's scrolling content, for a ScrollView or a FlashList. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 12,
    // Also clears the tab bar's raised icon.
    paddingBottom: bottom + 32,
  };
}

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, { flexGrow: 1, gap: 14 }]}
    >
      {children}
    </ScrollView>
  );
}

/** A bar of buttons fixed to the bottom of a screen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-row gap-3 border-t border-border bg-card px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {children}
    </View>
  );
}
