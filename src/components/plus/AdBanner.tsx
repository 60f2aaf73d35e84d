import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AD_SLOT_HEIGHT } from '@/adapters/adSlot';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/useAdapters';
import { useHasFeature } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

/** The free tier's banner. It takes its own space in the layout and overlaps nothing. */
export function AdBanner() {
  const { t } = useTranslation();
  const { AdSlot } = useAdapters();
  if (useHasFeature('noAds')) return null;

  return (
    <View
      className="overflow-hidden rounded-field border border-dashed border-border bg-inset"
      style={{ minHeight: AD_SLOT_HEIGHT }}
    >
      <View className="absolute inset-0 flex-row items-center justify-between pl-4">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {t('plus.ad.label')}
        </Text>
        <Pressable
          role="button"
          onPress={() => router.navigate(routes.paywall('noAds'))}
          className="h-full justify-center px-4 active:opacity-60"
        >
          <Text
            variant="secondary"
            isBold
            color="accentText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('plus.ad.remove')}
          </Text>
        </Pressable>
      </View>
      <AdSlot />
    </View>
  );
}
