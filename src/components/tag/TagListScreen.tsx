import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryState } from '@/components/common/QueryState';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import type { TagWithCount } from '@/domain/tag';
import { useDeletion } from '@/hooks/useDeletion';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useDeleteTagMutation, useListTagsQuery } from '@/store/api/tagApi';

import { getTagTone } from './getTagTone';
import { TagSheet } from './TagSheet';

interface TagListProps {
  tags: TagWithCount[];
  onOpen: (tag?: TagWithCount) => void;
}

function TagList({ tags, onOpen }: TagListProps) {
  const { t } = useTranslation();

  if (tags.length === 0) {
    return (
      <EmptyState icon="tag" title={t('tag.empty.title')} message={t('tag.empty.message')}>
        <Button icon="plus" label={t('common.add')} onPress={onOpen} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListCard>
        {tags.map((tag) => (
          <ListRow
            key={tag.id}
            title={tag.name}
            value={t('tag.customerCount', { count: tag.customerCount })}
            leading={<IconTile icon="tag" tone={getTagTone(tag.color)} />}
            onPress={() => onOpen(tag)}
          />
        ))}
      </ListCard>
      <Text variant="secondary" color="muted" className="px-1">
        {t('tag.hint')}
      </Text>
    </>
  );
}

export function TagListScreen() {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const tagsQuery = useListTagsQuery();
  const [deleteTag] = useDeleteTagMutation();
  const [openSheet, setOpenSheet] = useState<{ tag?: TagWithCount }>();
  const editedTag = openSheet?.tag;

  const deleteAction = useDeletion({
    getQuestion: ({ name, customerCount }: TagWithCount) => ({
      title: t('tag.deleteDialog.title', { name }),
      message:
        customerCount === 0
          ? t('tag.deleteDialog.unused')
          : t('tag.deleteDialog.message', { count: customerCount }),
    }),
    deleteRecord: ({ id }) => deleteTag(id).unwrap(),
    onDeleted: () => setOpenSheet(undefined),
  });

  return (
    <Screen>
      <StackHeader
        title={t('other.tags')}
        actions={
          <IconButton
            icon="plus"
            color="accentText"
            label={t('tag.newTitle')}
            onPress={() => setOpenSheet({})}
          />
        }
      />
      <ScreenScrollView>
        <QueryState query={tagsQuery}>
          {(tags) => <TagList tags={tags} onOpen={(tag) => setOpenSheet({ tag })} />}
        </QueryState>
      </ScreenScrollView>
      {openSheet && tagsQuery.data && (
        <TagSheet
          tag={editedTag}
          allTags={tagsQuery.data}
          onSaved={() => showSuccess(t('common.saved'))}
          onDelete={editedTag && (() => deleteAction.run(editedTag))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Screen>
  );
}
