import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Text } from '@/components/common/Text';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useTheme } from '@/theme/ThemeProvider';

/** Blocks the form, which would otherwise be saved or closed without the photos in progress. */
export function ImportProgress() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAndroidBackButton(() => undefined);

  return (
    <Portal>
      <View className="flex-1 items-center justify-center bg-backdrop">
        <View
          role="progressbar"
          accessible
          aria-label={t('photo.saving')}
          className="items-center gap-3 rounded-card bg-card px-8 py-6"
        >
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text>{t('photo.saving')}</Text>
        </View>
      </View>
    </Portal>
  );
}
