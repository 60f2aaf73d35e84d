import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { TabHeader, TabTitle } from '@/components/layout/Header';
import type { Tag } from '@/domain/tag';
import { routes } from '@/navigation/routes';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { CustomerSortChip } from './CustomerSortChip';
import { TagFilterBar } from './TagFilterBar';
import type { TagFilter } from './useTagFilter';

interface CustomerListHeaderProps {
  countText: string | undefined;
  text: string;
  onChangeText: (text: string) => void;
  allTags: Tag[];
  tagFilter: TagFilter;
}

export function CustomerListHeader({
  countText,
  text,
  onChangeText,
  allTags,
  tagFilter,
}: CustomerListHeaderProps) {
  const { t } = useTranslation();
  return (
    <TabHeader
      title={
        <>
          <TabTitle title={t('common.tabs.customers')} />
          {countText !== undefined && (
            <Text
              variant="secondary"
              color="muted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {countText}
            </Text>
          )}
        </>
      }
      actions={
        <>
          <CustomerSortChip />
          <IconButton
            icon="plus"
            variant="accent"
            label={t('customer.add')}
            onPress={() => router.push(routes.editCustomer({}))}
          />
        </>
      }
    >
      <View className={allTags.length > 0 ? 'px-4' : 'px-4 pb-3'}>
        <SearchField
          label={t('customer.search.label')}
          placeholder={t('customer.search.placeholder')}
          text={text}
          onChangeText={onChangeText}
        />
      </View>
      {allTags.length > 0 && <TagFilterBar allTags={allTags} filter={tagFilter} />}
    </TabHeader>
  );
}
