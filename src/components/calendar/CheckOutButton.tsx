import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { routes } from '@/navigation/routes';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

export function CheckOutButton({ reservationId, name }: { reservationId: string; name: string }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={name}
      onPress={() => router.navigate(routes.editSale({ reservationId }))}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="min-h-[34px] min-w-14 items-center justify-center rounded-full bg-accent px-3">
        <Text
          variant="secondary"
          isBold
          color="onAccent"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {t('calendar.checkOut')}
        </Text>
      </View>
    </Pressable>
  );
}
