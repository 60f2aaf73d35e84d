import { useTranslation } from 'react-i18next';

import { decodeValidationMessage } from '@/domain/validation';

/** Returns a function that translates a message made by `encodeValidationMessage`. */
export function useValidationText() {
  const { i18n } = useTranslation();
  const translate = i18n.t as (key: string, values?: object) => string;

  return function getValidationText(message: string | undefined): string | undefined {
    if (message === undefined) return undefined;
    const { key, values } = decodeValidationMessage(message);
    return translate(key, values);
  };
}
