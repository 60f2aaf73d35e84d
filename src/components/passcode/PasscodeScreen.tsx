import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useFeatureGate, useHasFeature } from '@/hooks/useSubscription';
import { useAppSelector } from '@/store/hooks';
import { selectPasscodeSettings } from '@/store/lockSlice';

import { PasscodeFlow, type PasscodeAction } from './PasscodeFlow';
import { PasscodeSettings } from './PasscodeSettings';

function PasscodeIntroduction({ onSet }: { onSet: () => void }) {
  const { t } = useTranslation();
  const isUnlocked = useHasFeature('passcode');
  const requireFeature = useFeatureGate();

  return (
    <EmptyState
      icon="lock-outline"
      title={t('passcode.offTitle')}
      message={t('passcode.explanation')}
    >
      <Button
        icon={isUnlocked ? undefined : 'crown-outline'}
        label={t(isUnlocked ? 'passcode.actions.set' : 'plus.learnMore')}
        onPress={() => {
          if (requireFeature('passcode')) onSet();
        }}
      />
    </EmptyState>
  );
}

export function PasscodeScreen() {
  const { t } = useTranslation();
  const { isEnabled } = useAppSelector(selectPasscodeSettings);
  const [action, setAction] = useState<PasscodeAction>();

  if (action) return <PasscodeFlow action={action} onClose={() => setAction(undefined)} />;
  return (
    <Screen>
      <StackHeader title={t('passcode.title')} />
      <ScreenScrollView>
        {isEnabled ? (
          <PasscodeSettings onStart={setAction} />
        ) : (
          <PasscodeIntroduction onSet={() => setAction('set')} />
        )}
        <Notice tone="accent" icon="alert-outline" message={t('passcode.forgetWarning')} />
      </ScreenScrollView>
    </Screen>
  );
}
