import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import type { PayMethod, SaleLine } from '@/domain/sale';
import type { SaleListItem } from '@/domain/salesReport';
import { formatTime } from '@/domain/time';
import { routes } from '@/navigation/routes';

const PAY_METHOD_ICONS: Record<PayMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  other: 'wallet-outline',
};

export function SaleRow({ sale }: { sale: SaleListItem }) {
  const { t } = useTranslation();

  function formatLine({ nameSnapshot: name, qty }: SaleLine): string {
    return qty === 1 ? name : t('sale.lineWithQuantity', { name, qty });
  }

  const title =
    sale.customerName === null
      ? t('sale.walkIn')
      : sale.customerName || t('common.deletedCustomer');
  const lineText = sale.lines.map(formatLine).join(t('common.listSeparator'));

  return (
    <ListRow
      leading={
        <View role="img" aria-label={t(`sale.payMethods.${sale.payMethod}`)}>
          <IconTile icon={PAY_METHOD_ICONS[sale.payMethod]} tone="neutral" />
        </View>
      }
      title={title}
      subtitle={[formatTime(sale.time), lineText].filter(Boolean).join(' · ')}
      trailing={<Text isBold>{formatYen(sale.total)}</Text>}
      hasChevron={false}
      onPress={() => router.navigate(routes.editSale({ id: sale.id }))}
    />
  );
}
