import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormTextField } from '@/components/common/FormTextField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { FormScreen } from '@/components/layout/FormScreen';
import type { CustomItem, CustomItemWithCount } from '@/domain/customItem';
import { createCustomItemFormSchema, toCustomItemFormValues } from '@/domain/customItemForm';
import { useDeletion } from '@/hooks/useDeletion';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import { useDeleteCustomItemMutation, useSaveCustomItemMutation } from '@/store/api/customItemApi';

import { ChoiceFields } from './ChoiceFields';
import { TypePicker } from './TypePicker';

interface CustomItemEditorProps {
  item: CustomItemWithCount | undefined;
  otherItems: CustomItem[];
}

export function CustomItemEditor({ item, otherItems }: CustomItemEditorProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [saveCustomItem] = useSaveCustomItemMutation();
  const [deleteCustomItem] = useDeleteCustomItemMutation();
  const id = useRecordId(item?.id);
  const form = useForm({
    resolver: zodResolver(createCustomItemFormSchema(otherItems)),
    defaultValues: toCustomItemFormValues(item),
  });
  const [type, isActive] = useWatch({ control: form.control, name: ['type', 'active'] });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const hasValues = Boolean(item?.valueCount);

  const saveAction = useSubmit(form, async (values) => {
    await saveCustomItem({ id, ...values }).unwrap();
    showSuccess(t('common.saved'));
    leaveScreen();
  });

  const deleteAction = useDeletion({
    getQuestion: ({ label }: CustomItem) => ({
      title: t('customItem.deleteDialog.title', { label }),
      message: t('customItem.deleteDialog.message'),
    }),
    deleteRecord: (storedItem) => deleteCustomItem(storedItem.id).unwrap(),
    onDeleted: leaveScreen,
  });

  return (
    <FormScreen
      title={t(item ? 'customItem.editTitle' : 'customItem.newTitle')}
      onDelete={item && !hasValues ? () => deleteAction.run(item) : undefined}
      footer={
        <Button
          label={t('common.save')}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <Card className={item ? 'gap-1 pb-1' : ''}>
        <FormTextField control={form.control} name="label" label={t('customItem.fields.label')} />
        {item && (
          <SwitchRow
            title={t('customItem.fields.active')}
            subtitle={t('customItem.fields.activeHint')}
            value={isActive}
            onChange={(value) => form.setValue('active', value, { shouldDirty: true })}
          />
        )}
      </Card>
      <TypePicker
        storedItem={item}
        value={type}
        onChange={(value) => form.setValue('type', value, { shouldDirty: true })}
      />
      {type === 'choice' && <ChoiceFields control={form.control} hasValues={hasValues} />}
    </FormScreen>
  );
}
