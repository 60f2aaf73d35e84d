import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';

import { StackHeader, type StackHeaderProps } from './Header';
import { Screen, ScreenFooter, useContentPadding } from './Screen';

interface FormScreenProps extends Pick<StackHeaderProps, 'title' | 'leadingAction' | 'actions'> {
  /** Adds a delete button to the header. */
  onDelete?: () => void;
  /** Buttons that stay above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls the focused field clear of both the keyboard and the footer. */
export function FormScreen({
  title,
  leadingAction = 'close',
  actions,
  onDelete,
  footer,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <StackHeader
        title={title}
        leadingAction={leadingAction}
        actions={
          <>
            {actions}
            {onDelete && (
              <IconButton
                icon="trash-can-outline"
                color="danger"
                label={t('common.delete')}
                onPress={onDelete}
              />
            )}
          </>
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={contentPadding}
      >
        <View className="gap-3">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
