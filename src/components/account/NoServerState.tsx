import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/layout/Screen';

/** The content of an online screen in a build that was configured without a server. */
export function NoServerState({ title, children }: { title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState icon="cloud-off-outline" title={title} message={t('errors.serverNotConfigured')}>
        {children}
      </EmptyState>
    </ScreenScrollView>
  );
}
