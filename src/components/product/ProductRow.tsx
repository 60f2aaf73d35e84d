import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import type { Product } from '@/domain/product';

interface ProductRowProps {
  product: Product;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ProductRow({ product, onPress, hasChevron }: ProductRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={product.name}
      subtitle={
        product.durationMin === null
          ? t(`product.kinds.${product.kind}`)
          : t('common.minutes', { count: product.durationMin })
      }
      trailing={<Text isBold>{formatYen(product.price)}</Text>}
      onPress={onPress}
      hasChevron={hasChevron}
    />
  );
}
