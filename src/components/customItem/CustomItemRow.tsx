import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { CustomItem, CustomItemWithCount } from '@/domain/customItem';
import { routes } from '@/navigation/routes';

import { TYPE_APPEARANCES } from './typeAppearance';

export function CustomItemRow({ item }: { item: CustomItemWithCount }) {
  const { t } = useTranslation();
  const { icon, tone } = TYPE_APPEARANCES[item.type];
  const type = t(`customItem.types.${item.type}`);
  return (
    <ListRow
      title={item.label}
      subtitle={
        item.valueCount === 0 ? type : t('customItem.summary', { type, count: item.valueCount })
      }
      leading={<IconTile icon={icon} tone={item.active ? tone : 'neutral'} />}
      onPress={() => router.push(routes.editCustomItem({ id: item.id }))}
    />
  );
}

interface ReorderRowProps {
  item: CustomItem;
  previousItem: CustomItem | undefined;
  nextItem: CustomItem | undefined;
  onSwap: (firstId: string, secondId: string) => void;
}

export function ReorderRow({
  item: { id, label, type },
  previousItem,
  nextItem,
  onSwap,
}: ReorderRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={label}
      leading={<IconTile {...TYPE_APPEARANCES[type]} />}
      trailing={
        <View className="flex-row gap-2">
          <IconButton
            icon="arrow-up"
            variant="inset"
            label={t('customItem.moveUp', { label })}
            isDisabled={!previousItem}
            onPress={() => previousItem && onSwap(id, previousItem.id)}
          />
          <IconButton
            icon="arrow-down"
            variant="inset"
            label={t('customItem.moveDown', { label })}
            isDisabled={!nextItem}
            onPress={() => nextItem && onSwap(id, nextItem.id)}
          />
        </View>
      }
    />
  );
}
