import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/domain/preferences';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

export function DisplaySection() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Section title={t('other.sections.display')}>
      <ListCard>
        <SwitchRow
          leading={<IconTile icon="calendar-star" tone="accent" />}
          title={t('other.rokuyo')}
          value={preferences.rokuyoOn}
          onChange={(rokuyoOn) => updatePreferences({ rokuyoOn })}
        />
        <ListRow
          leading={<IconTile icon="translate" tone="info" />}
          title={t('other.language')}
          value={t(`other.languages.${preferences.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          leading={<IconTile icon="theme-light-dark" tone="neutral" />}
          title={t('other.theme')}
          value={t(`other.themes.${preferences.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </ListCard>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('other.language')}
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`other.languages.${value}`),
          }))}
          value={preferences.language}
          onSelect={(language) => updatePreferences({ language })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('other.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`other.themes.${value}`) }))}
          value={preferences.theme}
          onSelect={(theme) => updatePreferences({ theme })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
