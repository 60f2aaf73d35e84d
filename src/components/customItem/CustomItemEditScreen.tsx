import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/layout/FormLoader';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useListCustomItemsQuery } from '@/store/api/customItemApi';

import { CustomItemEditor } from './CustomItemEditor';

export function CustomItemEditScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams({ id: textParam });
  const itemsQuery = useListCustomItemsQuery();
  return (
    <FormLoader title={t(id ? 'customItem.editTitle' : 'customItem.newTitle')} query={itemsQuery}>
      {(items) => {
        const item = items.find((candidate) => candidate.id === id);
        if (id && !item) return <NotFoundScreen />;
        return (
          <CustomItemEditor item={item} otherItems={items.filter((other) => other !== item)} />
        );
      }}
    </FormLoader>
  );
}
