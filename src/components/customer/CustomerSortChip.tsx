import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import type { CustomerSort } from '@/domain/customerSearch';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';

const SORTS: CustomerSort[] = ['reading', 'lastVisit'];

/** On a narrower screen the label would crowd out the title and the count. */
const MIN_LABELLED_WIDTH = 375;

export function CustomerSortChip() {
  const { t } = useTranslation();
  const { customerSort } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const title = t('customer.list.sortTitle');
  const sortName = t(`customer.list.sorts.${customerSort}`);
  const label = t('common.labelWithValue', { label: title, value: sortName });
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {width / fontScale >= MIN_LABELLED_WIDTH ? (
        <Chip icon="sort-variant" label={sortName} accessibilityLabel={label} onPress={openSheet} />
      ) : (
        <IconButton icon="sort-variant" variant="inset" label={label} onPress={openSheet} />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={SORTS.map((sort) => ({ value: sort, label: t(`customer.list.sorts.${sort}`) }))}
          value={customerSort}
          onSelect={(sort) => updatePreferences({ customerSort: sort })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
