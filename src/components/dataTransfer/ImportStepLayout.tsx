import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/layout/Screen';

const STEPS = ['file', 'columns', 'preview', 'result'] as const;

type Step = (typeof STEPS)[number];

function StepIndicator({ step }: { step: Step }) {
  const { t } = useTranslation();
  const activeIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={t('dataTransfer.stepLabel', {
        stepNumber: activeIndex + 1,
        stepCount: STEPS.length,
        name: t(`dataTransfer.steps.${step}`),
      })}
      className="flex-row px-5 pb-2"
    >
      {STEPS.map((name, index) => {
        const isReached = index <= activeIndex;
        const fillClassName = isReached ? 'bg-accent' : 'bg-inset';
        return (
          <Fragment key={name}>
            {index > 0 && (
              <View className={`-mx-2 mt-[13px] h-0.5 flex-1 rounded-full ${fillClassName}`} />
            )}
            <View className="w-14 items-center gap-1">
              <View className={`size-7 items-center justify-center rounded-full ${fillClassName}`}>
                {index < activeIndex ? (
                  <Icon name="check" size={16} color="onAccent" />
                ) : (
                  <Text
                    variant="secondary"
                    isBold
                    allowFontScaling={false}
                    color={isReached ? 'onAccent' : 'muted'}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text
                variant="caption"
                isBold={name === step}
                color={name === step ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`dataTransfer.steps.${name}`)}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

interface ImportStepLayoutProps {
  step: Step;
  footer: ReactNode;
  children: ReactNode;
}

export function ImportStepLayout({ step, footer, children }: ImportStepLayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('dataTransfer.importCustomers.title')} leadingAction="close">
        <StepIndicator step={step} />
      </StackHeader>
      <ScreenScrollView>{children}</ScreenScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
