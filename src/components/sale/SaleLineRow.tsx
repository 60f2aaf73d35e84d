import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import { MAX_LINE_QUANTITY, type SaleLine } from '@/domain/sale';

interface SaleLineRowProps {
  line: SaleLine;
  onEdit: () => void;
  onChangeQuantity: (qty: number) => void;
  onRemove: () => void;
}

export function SaleLineRow({ line, onEdit, onChangeQuantity, onRemove }: SaleLineRowProps) {
  const { t } = useTranslation();
  const { nameSnapshot: name, qty } = line;
  const price = formatYen(line.unitPrice);

  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={t('sale.lines.edit', { name, price })}
        onPress={() => onEdit()}
        className="min-h-14 flex-1 justify-center py-2.5 pr-1 active:opacity-60"
      >
        <Text isBold numberOfLines={3}>
          {name}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="secondary" color="muted">
            {price}
          </Text>
          <Icon name="pencil-outline" size={14} color="muted" />
        </View>
      </Pressable>
      <IconButton
        variant="inset"
        icon={qty === 1 ? 'trash-can-outline' : 'minus'}
        color={qty === 1 ? 'muted' : 'text'}
        label={t(qty === 1 ? 'sale.lines.remove' : 'sale.lines.decrease', { name })}
        onPress={qty === 1 ? onRemove : () => onChangeQuantity(qty - 1)}
      />
      <Text isBold aria-live="polite" className="min-w-7 text-center">
        {qty}
      </Text>
      <IconButton
        variant="inset"
        icon="plus"
        label={t('sale.lines.increase', { name })}
        isDisabled={qty >= MAX_LINE_QUANTITY}
        onPress={() => onChangeQuantity(qty + 1)}
      />
    </View>
  );
}
