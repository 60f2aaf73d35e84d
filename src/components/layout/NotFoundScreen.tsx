import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { goBack } from '@/navigation/goBack';

import { Screen, ScreenScrollView } from './Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="help"
          title={t('errors.missingPage.title')}
          message={t('errors.missingPage.message')}
        >
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
