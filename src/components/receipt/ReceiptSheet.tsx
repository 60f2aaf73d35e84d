import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import { getReceiptNumber, receiptFormSchema } from '@/domain/receipt';
import type { Sale } from '@/domain/sale';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useLanguage } from '@/hooks/useLanguage';
import { usePreferences } from '@/hooks/usePreferences';
import { useSubmit } from '@/hooks/useSubmit';
import { routes } from '@/navigation/routes';
import { buildReceiptHtml } from '@/services/receipt';

interface ReceiptSheetProps {
  sale: Sale;
  /** Empty for a walk-in or a deleted customer. */
  customerName: string;
  onClose: () => void;
}

function openShopDetails() {
  router.navigate(routes.shop);
}

export function ReceiptSheet({ sale, customerName, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormatDate();
  const { sharing } = useAdapters();
  const { shop } = usePreferences();
  const form = useForm({
    resolver: zodResolver(receiptFormSchema),
    defaultValues: { recipient: customerName, purpose: t('receipt.defaultPurpose') },
  });

  const shareAction = useSubmit(form, async (values) => {
    const fileName = t('receipt.fileName', { date: sale.date, number: getReceiptNumber(sale.id) });
    await sharing.sharePdf(fileName, buildReceiptHtml({ sale, shop, ...values }, t, language));
    onClose();
  });

  return (
    <Sheet title={t('receipt.title')} onClose={onClose} isDirty={form.formState.isDirty}>
      <View className="gap-3">
        <View className="items-center rounded-card bg-inset p-3">
          <Text variant="title">{formatYen(sale.total)}</Text>
          <Text variant="secondary" color="muted" className="text-center">
            {[formatDate(sale.date, 'full'), shop.name].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {shop.name === '' && (
          <Notice
            tone="accent"
            icon="storefront-outline"
            message={t('receipt.missingShop')}
            action={{ label: t('receipt.shop.title'), onPress: openShopDetails }}
          />
        )}
        <FormTextField control={form.control} name="recipient" label={t('receipt.recipient')} />
        <FormTextField control={form.control} name="purpose" label={t('receipt.purpose')} />
        <Button
          icon="export-variant"
          label={t('receipt.share')}
          onPress={shareAction.run}
          isLoading={shareAction.isRunning}
        />
      </View>
    </Sheet>
  );
}
