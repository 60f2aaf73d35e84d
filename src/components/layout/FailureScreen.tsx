import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

import { Screen, ScreenScrollView } from './Screen';

interface FailureScreenProps {
  kind: 'startup' | 'render';
  onRetry: () => void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="exclamation-thick"
          title={t(`errors.${kind}.title`)}
          message={t(`errors.${kind}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
