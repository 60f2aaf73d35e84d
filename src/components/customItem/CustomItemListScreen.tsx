import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { Section, SectionTitle } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { swapItemIds, type CustomItemWithCount } from '@/domain/customItem';
import { useAction } from '@/hooks/useAction';
import { routes } from '@/navigation/routes';
import { useListCustomItemsQuery, useReorderCustomItemsMutation } from '@/store/api/customItemApi';

import { CustomItemRow, ReorderRow } from './CustomItemRow';

function openNewItem() {
  router.push(routes.editCustomItem({}));
}

function ActiveItems({ items }: { items: CustomItemWithCount[] }) {
  const { t } = useTranslation();
  const [reorderItems] = useReorderCustomItemsMutation();
  const [isReordering, setIsReordering] = useState(false);
  const activeItems = items.filter((item) => item.active);
  const swapAction = useAction((firstId: string, secondId: string) =>
    reorderItems(swapItemIds(items, firstId, secondId)).unwrap(),
  );

  if (activeItems.length === 0) return null;
  return (
    <View className="-mt-2">
      <View className="-mr-2 min-h-11 flex-row items-center justify-between">
        <SectionTitle title={t('customItem.sections.active')} />
        {(activeItems.length > 1 || isReordering) && (
          <Button
            variant="text"
            label={t(isReordering ? 'common.done' : 'customItem.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      <ListCard>
        {activeItems.map((item, index) =>
          isReordering ? (
            <ReorderRow
              key={item.id}
              item={item}
              previousItem={activeItems[index - 1]}
              nextItem={activeItems[index + 1]}
              onSwap={swapAction.run}
            />
          ) : (
            <CustomItemRow key={item.id} item={item} />
          ),
        )}
      </ListCard>
      <Text variant="secondary" color="muted" className="px-1 pt-2">
        {t('customItem.hint')}
      </Text>
    </View>
  );
}

function InactiveItems({ items }: { items: CustomItemWithCount[] }) {
  const { t } = useTranslation();
  const inactiveItems = items.filter((item) => !item.active);

  if (inactiveItems.length === 0) return null;
  return (
    <Section title={t('customItem.sections.inactive')}>
      <ListCard>
        {inactiveItems.map((item) => (
          <CustomItemRow key={item.id} item={item} />
        ))}
      </ListCard>
      <Text variant="secondary" color="muted" className="px-1">
        {t('customItem.inactiveHint')}
      </Text>
    </Section>
  );
}

export function CustomItemListScreen() {
  const { t } = useTranslation();
  const itemsQuery = useListCustomItemsQuery();
  return (
    <Screen>
      <StackHeader
        title={t('other.customItems')}
        actions={
          <IconButton
            icon="plus"
            color="accentText"
            label={t('customItem.newTitle')}
            onPress={openNewItem}
          />
        }
      />
      <ScreenScrollView>
        <QueryState query={itemsQuery}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState
                icon="format-list-bulleted"
                title={t('customItem.empty.title')}
                message={t('customItem.empty.message')}
              >
                <Button icon="plus" label={t('common.add')} onPress={openNewItem} />
              </EmptyState>
            ) : (
              <>
                <ActiveItems items={items} />
                <InactiveItems items={items} />
              </>
            )
          }
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
