import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { ProductPickerSheet } from '@/components/product/ProductPickerSheet';
import { ProductRow } from '@/components/product/ProductRow';
import { formatYen } from '@/domain/money';
import type { Product } from '@/domain/product';
import { selectBookableServices } from '@/domain/reservationForm';
import { useListProductsQuery } from '@/store/api/productApi';
import { useTheme } from '@/theme/ThemeProvider';

const MAX_CHIP_COUNT = 12;
const FADE_WIDTH = 32;

/** Fades out the end of the preceding row, which shows that the row scrolls. */
function TrailingFade() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[`${colors.card}00`, colors.card]}
      start={[0, 0]}
      end={[1, 0]}
      style={{
        width: FADE_WIDTH,
        marginLeft: -FADE_WIDTH,
        alignSelf: 'stretch',
        pointerEvents: 'none',
      }}
    />
  );
}

function ItemRow({ item, onRemove }: { item: Product; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <ProductRow product={item} />
      </View>
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('reservation.items.remove', { name: item.name })}
        onPress={onRemove}
      />
    </View>
  );
}

interface AddItemRowProps {
  items: Product[];
  onAdd: (product: Product) => void;
  onOpenPicker: () => void;
}

function AddItemRow({ items, onAdd, onOpenPicker }: AddItemRowProps) {
  const { t } = useTranslation();
  const { data: products = [], isLoading } = useListProductsQuery();
  const services = selectBookableServices(products)
    .filter((service) => !items.some(({ id }) => id === service.id))
    .slice(0, MAX_CHIP_COUNT);

  if (services.length === 0 && !isLoading) {
    return (
      <ListRow
        leading={<Icon name="plus" color="accentText" />}
        title={t('reservation.items.addFirst')}
        titleColor="accentText"
        hasChevron={false}
        onPress={onOpenPicker}
      />
    );
  }
  return (
    <View className="flex-row items-center py-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingRight: FADE_WIDTH }}
      >
        {services.map((service) => (
          <Chip
            key={service.id}
            icon="plus"
            label={service.name}
            accessibilityLabel={t('reservation.items.add', { name: service.name })}
            onPress={() => onAdd(service)}
          />
        ))}
      </ScrollView>
      <TrailingFade />
      <Pressable
        role="button"
        aria-label={t('reservation.items.allLabel')}
        onPress={onOpenPicker}
        className="min-h-11 min-w-11 items-end justify-center pl-2 active:opacity-60"
      >
        <Text isBold color="accentText">
          {t('reservation.items.all')}
        </Text>
      </Pressable>
    </View>
  );
}

interface ReservationItemsProps {
  items: Product[];
  onChange: (items: Product[]) => void;
}

export function ReservationItems({ items, onChange }: ReservationItemsProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addItem = (product: Product) => onChange([...items, product]);
  const totalPrice = items.reduce((sum, { price }) => sum + price, 0);

  return (
    <Section title={t('reservation.items.title')}>
      <ListCard>
        {items.map((item, itemIndex) => (
          <ItemRow
            key={`${itemIndex}:${item.id}`}
            item={item}
            onRemove={() => onChange(items.filter((_, index) => index !== itemIndex))}
          />
        ))}
        {items.length > 1 && (
          <View accessible className="flex-row justify-between gap-3 py-2.5 pr-8">
            <Text color="muted">{t('reservation.items.total')}</Text>
            <Text isBold>{formatYen(totalPrice)}</Text>
          </View>
        )}
        <AddItemRow items={items} onAdd={addItem} onOpenPicker={() => setIsPickerOpen(true)} />
      </ListCard>
      {isPickerOpen && (
        <ProductPickerSheet onSelect={addItem} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
