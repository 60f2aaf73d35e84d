import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSheetStack } from '@/hooks/useSheetStack';
import { useTheme } from '@/theme/ThemeProvider';

import { IconButton } from './IconButton';
import { Text } from './Text';

const TOP_MARGIN = 24;
const PADDING = 16;
const EXIT_ANIMATION = FadeOut.duration(150);

function SheetBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** A press dismisses the keyboard and leaves the sheet at its only snap point. */
function DirtySheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <SheetBackdrop
      {...props}
      accessible={false}
      pressBehavior={0}
      onPress={() => Keyboard.dismiss()}
    />
  );
}

function SheetHandle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the height constant for content that changes while the owner types. */
  isFullHeight?: boolean;
  /** Marks unsaved input: closing asks first, and gestures do not close the sheet. */
  isDirty?: boolean;
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  isFullHeight = false,
  isDirty = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  return (
    <BottomSheet
      onClose={onClose}
      enablePanDownToClose={!isDirty}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={maxHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      // Dragging the content would take the gestures of wheel pickers and text selection.
      enableContentPanningGesture={false}
      backdropComponent={isDirty ? DirtySheetBackdrop : SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={{ backgroundColor: colors.card, borderTopLeftRadius: 24, borderTopRightRadius: 24 }}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: PADDING,
          paddingBottom: Math.max(insets.bottom, keyboardHeight) + PADDING,
        }}
      >
        <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
          <View className="-mr-2 flex-row items-center pb-1">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render at the root of the
 * screen, outside any context that the screen itself provides.
 */
export function Sheet({ onClose, ...panelProps }: SheetProps) {
  const { isCovered } = useSheetStack();
  const confirmDiscard = useDiscardConfirmation();

  function requestClose() {
    if (!panelProps.isDirty) return onClose();
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) onClose();
    });
  }

  useAndroidBackButton(requestClose);
  useEffect(() => Keyboard.dismiss(), []);

  // BottomSheetModal is not used, because it stays on screen if it is unmounted while it opens.
  return (
    <Portal>
      <Animated.View
        aria-hidden={isCovered}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        <SheetPanel {...panelProps} onClose={requestClose} />
      </Animated.View>
    </Portal>
  );
}
