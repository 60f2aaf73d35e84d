import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LANGUAGES, type Language, type LanguagePreference } from '@/domain/preferences';

import { createI18n } from './i18n';

function useSystemLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

interface LanguageProviderProps {
  preference: LanguagePreference;
  children: ReactNode;
}

export function LanguageProvider({ preference, children }: LanguageProviderProps) {
  const systemLanguage = useSystemLanguage();
  const language = preference === 'system' ? systemLanguage : preference;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
