import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAction } from './useAction';
import { useSnackbar } from './useSnackbar';

/** Returns an action that validates `form` and passes the parsed values to `onValid`. */
export function useSubmit<Values extends FieldValues, ParsedValues>(
  form: UseFormReturn<Values, unknown, ParsedValues>,
  onValid: (values: ParsedValues) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();

  return useAction(() =>
    form.handleSubmit(
      (values) => {
        Keyboard.dismiss();
        return onValid(values);
      },
      // The invalid field may be scrolled out of view.
      () => showWarning(t('validation.checkFields')),
    )(),
  );
}
