import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';

interface MediaFrameProps {
  title: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The black full-screen layout of the camera and the photo viewer. */
export function MediaFrame({ title, onClose, footer, children }: MediaFrameProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-media" style={{ paddingTop: top, paddingBottom: bottom }}>
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center px-2">
        <IconButton icon="close" color="onMedia" label={t('common.close')} onPress={onClose} />
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          color="onMedia"
          className="flex-1 pr-11 text-center"
        >
          {title}
        </Text>
      </View>
      <View className="flex-1 overflow-hidden">{children}</View>
      {footer}
    </View>
  );
}

interface MediaMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the place of an image that cannot be shown. */
export function MediaMessage({ icon, title, message }: MediaMessageProps) {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8">
      <Icon name={icon} size={56} color="onMedia" />
      <Text variant="heading" color="onMedia" className="pt-2 text-center">
        {title}
      </Text>
      <Text color="onMedia" className="text-center opacity-80">
        {message}
      </Text>
    </View>
  );
}
