import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import {
  canConvertValues,
  CUSTOM_ITEM_TYPES,
  type CustomItemType,
  type CustomItemWithCount,
} from '@/domain/customItem';

import { TYPE_APPEARANCES } from './typeAppearance';

interface TypePickerProps {
  storedItem: CustomItemWithCount | undefined;
  value: CustomItemType;
  onChange: (type: CustomItemType) => void;
}

/** Offers only the types that can hold the values of `storedItem`. */
export function TypePicker({ storedItem, value, onChange }: TypePickerProps) {
  const { t } = useTranslation();
  const itemWithValues = storedItem?.valueCount ? storedItem : undefined;
  const types = CUSTOM_ITEM_TYPES.filter(
    (type) => !itemWithValues || canConvertValues(itemWithValues.type, type),
  );

  return (
    <Section title={t('customItem.fields.type')}>
      <View role="radiogroup" aria-label={t('customItem.fields.type')}>
        <ListCard>
          {types.map((type) => (
            <Pressable
              key={type}
              role="radio"
              aria-checked={type === value}
              onPress={() => onChange(type)}
              className="active:opacity-60"
            >
              <ListRow
                title={t(`customItem.types.${type}`)}
                subtitle={t(`customItem.typeExamples.${type}`)}
                leading={<IconTile {...TYPE_APPEARANCES[type]} />}
                trailing={
                  <Icon
                    name={type === value ? 'radiobox-marked' : 'radiobox-blank'}
                    color={type === value ? 'accentText' : 'muted'}
                  />
                }
              />
            </Pressable>
          ))}
        </ListCard>
      </View>
      {itemWithValues && (
        <Text variant="secondary" color="muted" className="px-1">
          {t('customItem.typeRestricted', { count: itemWithValues.valueCount })}
        </Text>
      )}
    </Section>
  );
}
