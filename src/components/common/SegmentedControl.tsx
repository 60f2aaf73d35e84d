import { Pressable, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-field bg-inset px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-1 ${isSelected ? 'bg-accent' : ''}`}
            >
              <Text
                variant="secondary"
                isBold={isSelected}
                color={isSelected ? 'onAccent' : 'muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
