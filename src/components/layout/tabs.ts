import type { IconName } from '@/components/common/Icon';

export const TABS = [
  {
    routeName: 'index',
    key: 'calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  {
    routeName: 'customers',
    key: 'customers',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  { routeName: 'sales', key: 'sales', icon: 'chart-box-outline', activeIcon: 'chart-box' },
  {
    routeName: 'other',
    key: 'other',
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
  },
] as const satisfies { routeName: string; key: string; icon: IconName; activeIcon: IconName }[];
