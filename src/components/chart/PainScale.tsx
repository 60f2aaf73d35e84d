import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { MAX_PAIN_LEVEL } from '@/domain/chart';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

const LEVELS = Array.from({ length: MAX_PAIN_LEVEL + 1 }, (_, level) => String(level));

// In a narrower window six columns would be under 44 points wide.
const SIX_COLUMN_MIN_WIDTH = 350;

interface PainScaleProps {
  /** A level from "0" to "10", or empty. */
  value: string;
  onChange: (level: string) => void;
}

/** A second tap on the selected level clears it. */
export function PainScale({ value, onChange }: PainScaleProps) {
  const { t } = useTranslation();
  const label = t('chart.fields.pain');
  const widthClassName = useWindowDimensions().width < SIX_COLUMN_MIN_WIDTH ? 'w-1/4' : 'w-[16.6%]';
  return (
    <View className="gap-1.5 rounded-field border border-border p-2">
      <View className="flex-row flex-wrap justify-between gap-x-2 px-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {t('chart.pain.legend', { maxLevel: MAX_PAIN_LEVEL })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
        {LEVELS.map((level) => {
          const isSelected = level === value;
          return (
            <Pressable
              key={level}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('common.labelWithValue', { label, value: level })}
              onPress={() => onChange(isSelected ? '' : level)}
              className={`h-12 p-0.5 active:opacity-60 ${widthClassName}`}
            >
              <View
                className={`flex-1 items-center justify-center rounded-[9px] ${isSelected ? 'bg-accent' : 'bg-inset'}`}
              >
                <Text
                  isBold={isSelected}
                  color={isSelected ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  {level}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
