import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { BUSINESS_TYPES, type BusinessType } from '@/domain/setup';
import type { Tone } from '@/theme/colors';

const TILES: Record<BusinessType, { icon: IconName; tone: Tone }> = {
  beauty: { icon: 'content-cut', tone: 'pink' },
  chiropractic: { icon: 'human-handsup', tone: 'teal' },
  lessons: { icon: 'school-outline', tone: 'info' },
  other: { icon: 'storefront-outline', tone: 'purple' },
};

interface BusinessTypePickerProps {
  value: BusinessType;
  onChange: (businessType: BusinessType) => void;
}

export function BusinessTypePicker({ value, onChange }: BusinessTypePickerProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('setup.businessType')}>
      <View
        role="radiogroup"
        aria-label={t('setup.businessType')}
        className="flex-row flex-wrap gap-2"
      >
        {BUSINESS_TYPES.map((businessType) => {
          const isSelected = businessType === value;
          return (
            <Pressable
              key={businessType}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(businessType)}
              className={`grow basis-[40%] items-center gap-1.5 rounded-card border-2 bg-card px-2 py-2.5 active:opacity-60 ${isSelected ? 'border-accent' : 'border-card'}`}
            >
              <IconTile {...TILES[businessType]} />
              <Text isBold={isSelected} className="text-center">
                {t(`setup.businessTypes.${businessType}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}
