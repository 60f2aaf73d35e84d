import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { getContactAddress, type ContactMethod } from '@/domain/contactUrl';
import type { Customer } from '@/domain/customer';
import { useContactCustomer } from '@/hooks/useContactCustomer';
import { routes } from '@/navigation/routes';
import type { ColorToken } from '@/theme/colors';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

type CustomerAction = 'book' | ContactMethod;

const ICONS: Record<CustomerAction, IconName> = {
  book: 'calendar-plus',
  call: 'phone-outline',
  message: 'message-outline',
  email: 'email-outline',
};

const VARIANTS = {
  profile: {
    actions: ['book', 'call', 'message', 'email'],
    className: 'min-h-[52px] flex-1 py-1.5',
    bookClassName: 'bg-accent',
    bookColor: 'onAccent',
  },
  // A list repeats the buttons in every row, so they are lower and quieter.
  list: {
    actions: ['book', 'call', 'message'],
    className: 'min-h-11 grow flex-row gap-1.5 px-2',
    bookClassName: 'bg-accentTint',
    bookColor: 'accentText',
  },
} as const;

interface CustomerActionsProps {
  customer: Customer;
  variant: keyof typeof VARIANTS;
}

export function CustomerActions({ customer, variant }: CustomerActionsProps) {
  const { t } = useTranslation();
  const contactCustomer = useContactCustomer();
  const { actions, className, bookClassName, bookColor } = VARIANTS[variant];

  function runAction(action: CustomerAction) {
    if (action === 'book') router.push(routes.editReservation({ customerId: customer.id }));
    else contactCustomer(action, customer);
  }

  function getColor(action: CustomerAction): ColorToken {
    if (action === 'book') return bookColor;
    return getContactAddress(action, customer) === null ? 'muted' : 'text';
  }

  return (
    <View className="flex-row gap-2">
      {actions.map((action) => {
        const label = t(`customer.actions.${action}`);
        return (
          <Pressable
            key={action}
            role="button"
            aria-label={t('customer.actions.label', { action: label, name: customer.name })}
            onPress={() => runAction(action)}
            className={`items-center justify-center rounded-field active:opacity-60 ${className} ${action === 'book' ? bookClassName : 'bg-inset'}`}
          >
            <Icon name={ICONS[action]} size={20} color={getColor(action)} />
            <Text
              variant="caption"
              isBold
              color={getColor(action)}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
