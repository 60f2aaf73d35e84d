import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { SnackbarContext, type SnackbarRequest } from '@/hooks/useSnackbar';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

const KINDS = {
  success: { icon: 'check-circle', haptic: NotificationFeedbackType.Success },
  warning: { icon: 'alert', haptic: NotificationFeedbackType.Warning },
  error: { icon: 'alert-circle', haptic: NotificationFeedbackType.Error },
} as const;

// Clears both the tab bar and a form's footer.
const BOTTOM_OFFSET = 80;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export function SnackbarHost({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [request, setRequest] = useState<SnackbarRequest>();
  // Remounts the snackbar, so that each request gets its full duration.
  const [requestCount, setRequestCount] = useState(0);

  const showSnackbar = useCallback((newRequest: SnackbarRequest) => {
    setRequest(newRequest);
    setRequestCount((count) => count + 1);
    AccessibilityInfo.announceForAccessibility(newRequest.message);
    void notificationAsync(KINDS[newRequest.kind].haptic);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {request && (
        <Snackbar
          key={requestCount}
          visible
          onDismiss={() => setRequest(undefined)}
          duration={
            request.kind === 'success' && !request.action ? SHORT_DURATION_MS : LONG_DURATION_MS
          }
          action={
            request.action && {
              ...request.action,
              textColor: colors.accent,
              labelStyle: { fontFamily: FONT_FAMILIES.bold },
            }
          }
          wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
          style={{ borderRadius: 12, marginHorizontal: 16 }}
        >
          <View className="flex-row items-center gap-2">
            <Icon name={KINDS[request.kind].icon} size={20} color="accent" />
            <Text color="onInverse" className="flex-1">
              {request.message}
            </Text>
          </View>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}
