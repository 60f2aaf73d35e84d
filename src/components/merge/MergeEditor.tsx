import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { FormScreen } from '@/components/layout/FormScreen';
import { getChosenSide, listMergeConflicts, type MergeChoices } from '@/domain/customerMerge';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useMergeCustomersMutation, type MergeComparison } from '@/store/api/mergeApi';

import { MergeCandidateCard } from './MergeCandidateCard';
import { MergeConflictsCard } from './MergeConflictsCard';
import { useConflictText } from './useConflictText';

interface MergeEditorProps {
  comparison: MergeComparison;
  /** Omitted when the pair was given by the route. */
  onChangeCustomer?: () => void;
}

export function MergeEditor({ comparison, onChangeCustomer }: MergeEditorProps) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { requestConfirmation } = useDialog();
  const { buildMemoNote } = useConflictText(comparison.customItems);
  const [mergeCustomers, { isLoading }] = useMergeCustomersMutation();
  const [choices, setChoices] = useState<MergeChoices>({});
  const leaveScreen = useLeaveGuard(Object.values(choices).includes('second'));
  const conflicts = listMergeConflicts(comparison);
  const hasPhotoConflict = conflicts.some(({ key }) => key === 'photoHash');

  const mergeAction = useAction(async () => {
    const { name } = comparison[getChosenSide(choices, 'name')];
    const isConfirmed = await requestConfirmation({
      title: t('merge.dialog.title'),
      message: t('merge.dialog.message', { name }),
      confirmLabel: t('merge.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mergeCustomers({
      firstId: comparison.first.id,
      secondId: comparison.second.id,
      choices,
      memoNote: buildMemoNote(conflicts, choices),
      photoChartBody: t('merge.photoChartBody'),
    }).unwrap();
    showSuccess(t('merge.merged', { name }));
    leaveScreen();
  });

  return (
    <FormScreen
      title={t('merge.title')}
      footer={
        <Button
          icon="call-merge"
          label={t('merge.action')}
          onPress={mergeAction.run}
          isLoading={isLoading}
          className="flex-1"
        />
      }
    >
      <View className="flex-row gap-2">
        <MergeCandidateCard customer={comparison.first} />
        <MergeCandidateCard customer={comparison.second} />
      </View>
      {onChangeCustomer && (
        <Button variant="text" label={t('merge.choose.change')} onPress={onChangeCustomer} />
      )}
      <MergeConflictsCard
        comparison={comparison}
        conflicts={conflicts}
        choices={choices}
        onChange={setChoices}
      />
      <Text variant="secondary" color="muted" className="px-1">
        {t('merge.explanation')}
        {hasPhotoConflict && `\n${t('merge.photoExplanation')}`}
      </Text>
    </FormScreen>
  );
}
