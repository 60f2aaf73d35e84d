import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { trailing?: ReactNode })[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one option; it closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-1">
        {options.map((option, optionIndex) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'accentText' : 'text';
          return (
            <Pressable
              key={optionIndex}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              className={`min-h-[50px] flex-row items-center gap-3 rounded-field px-3 py-2 active:opacity-60 ${isSelected ? 'bg-accentTint' : ''}`}
            >
              <Text isBold={isSelected} color={color} className="flex-1">
                {option.label}
              </Text>
              {option.trailing}
              {isSelected && <Icon name="check" color={color} />}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
