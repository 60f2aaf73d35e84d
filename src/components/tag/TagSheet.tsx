import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { createTagFormSchema, getDefaultTagColor, type Tag } from '@/domain/tag';
import { useRecordId } from '@/hooks/useRecordId';
import { useSubmit } from '@/hooks/useSubmit';
import { useSaveTagMutation } from '@/store/api/tagApi';

import { TagColorPicker } from './TagColorPicker';
import { TagPill } from './TagPill';

interface TagSheetProps {
  /** The tag to edit; without one the sheet creates a tag. */
  tag?: Tag;
  allTags: Tag[];
  onSaved: (tagId: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function TagSheet({ tag, allTags, onSaved, onDelete, onClose }: TagSheetProps) {
  const { t } = useTranslation();
  const id = useRecordId(tag?.id);
  const [saveTag] = useSaveTagMutation();
  const form = useForm({
    resolver: zodResolver(createTagFormSchema(allTags.filter((other) => other.id !== id))),
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? getDefaultTagColor(allTags.length),
    },
  });
  const [name, color] = useWatch({ control: form.control, name: ['name', 'color'] });

  const saveAction = useSubmit(form, async (values) => {
    await saveTag({ id, ...values }).unwrap();
    onClose();
    onSaved(id);
  });

  return (
    <Sheet
      title={t(tag ? 'tag.editTitle' : 'tag.newTitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="name"
          label={t('tag.fields.name')}
          placeholder={t('tag.namePlaceholder')}
          enterKeyHint="done"
        />
        <View className="flex-row items-center justify-between gap-3 px-1">
          <Text variant="secondary" isBold color="muted">
            {t('tag.fields.color')}
          </Text>
          <View aria-hidden className="shrink">
            <TagPill tag={{ name: name.trim() || t('tag.preview'), color }} />
          </View>
        </View>
        <TagColorPicker
          value={color}
          onChange={(newColor) => form.setValue('color', newColor, { shouldDirty: true })}
        />
        <View className="flex-row gap-3">
          {onDelete && (
            <Button
              variant="secondary"
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={onDelete}
              className="flex-1"
            />
          )}
          <Button
            label={t(tag ? 'common.save' : 'tag.create')}
            onPress={saveAction.run}
            isLoading={saveAction.isRunning}
            className="flex-1"
          />
        </View>
      </View>
    </Sheet>
  );
}
