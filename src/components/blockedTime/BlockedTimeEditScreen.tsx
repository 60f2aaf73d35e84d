import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { useOccurrenceActions } from '@/components/timeSlot/useOccurrenceActions';
import { blockedTimeFormSchema, type BlockedTimeFormValues } from '@/domain/blockedTimeForm';
import type { BlockedTime } from '@/domain/reservation';
import type { OccurrenceDetail } from '@/domain/series';
import { createNewSlot, DEFAULT_DURATION_MINUTES, toRepeatingSlot } from '@/domain/timeSlot';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { dateParam, minuteParam, textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useSubmit } from '@/hooks/useSubmit';
import { useGetBlockedTimeQuery, useSaveBlockedTimeMutation } from '@/store/api/blockedTimeApi';

import { BlockedTimeFields } from './BlockedTimeFields';

interface BlockedTimeEditorProps {
  initialValues: BlockedTimeFormValues;
  detail: OccurrenceDetail<BlockedTime> | null;
}

function BlockedTimeEditor({ initialValues, detail }: BlockedTimeEditorProps) {
  const { t } = useTranslation();
  const id = useRecordId(detail?.occurrence.id);
  const [saveBlockedTime] = useSaveBlockedTimeMutation();
  const { requestSaveScope, showSaveFeedback, confirmAndDelete } = useOccurrenceActions(
    'blockedTime',
    detail,
  );
  const form = useForm({
    resolver: zodResolver(blockedTimeFormSchema),
    defaultValues: initialValues,
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const saveAction = useSubmit(form, async ({ title, slot: { repeat, ...slot } }) => {
    const edited = { id, title, ...slot, seriesId: null };
    const scope = await requestSaveScope(edited, repeat);
    if (!scope) return;
    const result = await saveBlockedTime({ edited, isNew: !detail, repeat, scope }).unwrap();
    showSaveFeedback(result, slot.date);
    leaveScreen();
  });

  const deleteAction = useAction(async () => {
    const isDeleted = await confirmAndDelete(
      t('reservation.blockedTime.deleteTitle'),
      t('reservation.blockedTime.deleteMessage'),
    );
    if (isDeleted) leaveScreen();
  });

  return (
    <FormScreen
      title={t(detail ? 'reservation.blockedTime.editTitle' : 'reservation.blockedTime.newTitle')}
      onDelete={detail ? deleteAction.run : undefined}
      footer={
        <Button
          label={t('common.save')}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <BlockedTimeFields recordId={id} form={form} detail={detail} />
    </FormScreen>
  );
}

function ExistingBlockedTimeEditor({ blockedTimeId }: { blockedTimeId: string }) {
  const { t } = useTranslation();
  const blockedTimeQuery = useGetBlockedTimeQuery(blockedTimeId);
  return (
    <FormLoader title={t('reservation.blockedTime.editTitle')} query={blockedTimeQuery}>
      {(detail) => (
        <BlockedTimeEditor
          initialValues={{
            title: detail.occurrence.title,
            slot: toRepeatingSlot(detail.occurrence),
          }}
          detail={detail}
        />
      )}
    </FormLoader>
  );
}

export function BlockedTimeEditScreen() {
  const {
    id,
    title = '',
    ...slotParams
  } = useRouteParams({
    id: textParam,
    title: textParam,
    date: dateParam,
    start: minuteParam,
  });
  if (id) return <ExistingBlockedTimeEditor blockedTimeId={id} />;
  const slot = createNewSlot(slotParams, DEFAULT_DURATION_MINUTES, new Date());
  return <BlockedTimeEditor initialValues={{ title, slot }} detail={null} />;
}
