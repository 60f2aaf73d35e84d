import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toProductFormValues } from '@/domain/product';
import {
  setupFormSchema,
  STARTER_SETS,
  type BusinessType,
  type SetupFormValues,
} from '@/domain/setup';
import { useDialog } from '@/hooks/useDialog';

function buildStarterValues(businessType: BusinessType, t: TFunction): SetupFormValues {
  const { services, customItems, chartTemplate } = STARTER_SETS[businessType];
  return {
    chartTemplate,
    services: services.map(({ key, ...service }) =>
      toProductFormValues({ ...service, name: t(`setup.services.${key}`) }),
    ),
    customItems: customItems.map(({ key, type, choiceKeys }) => ({
      type,
      label: t(`setup.customItems.${key}`),
      choices: choiceKeys.map((choiceKey) => t(`setup.choices.${choiceKey}`)),
    })),
  };
}

/** A form of the selected business type's starter set. Changing the type asks before it drops edits. */
export function useSetupForm() {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const [businessType, setBusinessType] = useState<BusinessType>('beauty');
  const form = useForm({
    resolver: zodResolver(setupFormSchema),
    defaultValues: buildStarterValues(businessType, t),
  });
  const { isDirty } = form.formState;

  async function selectBusinessType(newType: BusinessType) {
    if (newType === businessType) return;
    const isConfirmed =
      !isDirty ||
      (await requestConfirmation({
        title: t('setup.switchDialog.title', { name: t(`setup.businessTypes.${newType}`) }),
        message: t('setup.switchDialog.message'),
        confirmLabel: t('setup.switchDialog.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    setBusinessType(newType);
    form.reset(buildStarterValues(newType, t));
  }

  return { form, isDirty, businessType, selectBusinessType };
}
