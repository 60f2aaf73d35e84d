import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface TileOption<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, which screen readers still announce. */
  picture?: ReactNode;
}

interface RadioTilesProps<Value> {
  label: string;
  options: TileOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Alternatives side by side, each in an outlined tile whose text wraps. */
export function RadioTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioTilesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-[50px] flex-1 flex-row items-center gap-1.5 rounded-field border p-2 active:opacity-60 ${isSelected ? 'border-accent bg-accentTint' : 'border-border'}`}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={18}
              color={isSelected ? 'accentText' : 'muted'}
            />
            {option.picture ?? (
              <Text variant="secondary" isBold={isSelected} className="min-w-0 flex-1">
                {option.label}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
