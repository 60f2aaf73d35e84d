import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { TAG_COLORS, type TagColorName } from '@/domain/tag';
import { useTheme } from '@/theme/ThemeProvider';

import { getTagDotColor } from './getTagTone';

const COLOR_NAMES = Object.keys(TAG_COLORS) as TagColorName[];

interface TagColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function TagColorPicker({ value, onChange }: TagColorPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('tag.fields.color')}
      className="flex-row flex-wrap gap-y-2"
    >
      {COLOR_NAMES.map((colorName) => {
        const color = TAG_COLORS[colorName];
        const token = getTagDotColor(color);
        const isSelected = color === value;
        return (
          <Pressable
            key={colorName}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`tag.colors.${colorName}`)}
            onPress={() => onChange(color)}
            className="w-1/4 items-center active:opacity-60"
          >
            <View
              className="rounded-full border-2 p-[3px]"
              style={{ borderColor: colors[isSelected ? token : 'card'] }}
            >
              <View
                className="size-10 items-center justify-center rounded-full"
                style={{ backgroundColor: colors[token] }}
              >
                {isSelected && (
                  <Icon name="check" color={token === 'accent' ? 'onAccent' : 'card'} />
                )}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
