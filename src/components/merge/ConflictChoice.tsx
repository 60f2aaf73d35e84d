import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { MERGE_SIDES, type MergeSide } from '@/domain/customerMerge';

interface ConflictChoiceProps {
  label: string;
  /** Without `picture`, an option shows its `text`. */
  getOption: (side: MergeSide) => { text: string; picture?: ReactNode };
  value: MergeSide;
  onChange: (side: MergeSide) => void;
}

/** The two customers' values of one field, side by side. */
export function ConflictChoice({ label, getOption, value, onChange }: ConflictChoiceProps) {
  return (
    <View className="gap-1">
      <Text aria-hidden variant="caption" color="muted" className="px-1">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {MERGE_SIDES.map((side) => {
          const { text, picture } = getOption(side);
          const isSelected = side === value;
          return (
            <Pressable
              key={side}
              role="radio"
              aria-label={text}
              aria-checked={isSelected}
              onPress={() => onChange(side)}
              className={`min-h-[50px] flex-1 flex-row items-center gap-1.5 rounded-field border p-2 active:opacity-60 ${isSelected ? 'border-accent bg-accentTint' : 'border-border'}`}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={18}
                color={isSelected ? 'accentText' : 'muted'}
              />
              {picture ?? (
                <Text variant="secondary" isBold={isSelected} className="flex-1">
                  {text}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
