import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { FormTextField } from '@/components/common/FormTextField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { RepeatRow } from '@/components/timeSlot/RepeatRow';
import { SlotCard } from '@/components/timeSlot/SlotCard';
import { useSlotField } from '@/components/timeSlot/useSlotField';
import type { BlockedTimeFormValues } from '@/domain/blockedTimeForm';
import { isAllDay } from '@/domain/schedule';
import type { OccurrenceDetail } from '@/domain/series';
import {
  ALL_DAY_RANGE,
  createTimeRange,
  DEFAULT_DURATION_MINUTES,
  DEFAULT_START,
} from '@/domain/timeSlot';

const SUGGESTIONS = ['lunch', 'break', 'errand', 'dayOff'] as const;

interface BlockedTimeFieldsProps {
  recordId: string;
  form: UseFormReturn<BlockedTimeFormValues>;
  detail: OccurrenceDetail | null;
}

export function BlockedTimeFields({ recordId, form, detail }: BlockedTimeFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const slotField = useSlotField(useController({ control, name: 'slot' }).field);
  const isSlotAllDay = isAllDay(slotField.slot);
  // Turning "All day" off returns to this range.
  const [partialRange, setPartialRange] = useState(
    createTimeRange(DEFAULT_START, DEFAULT_DURATION_MINUTES),
  );
  // Remounts the uncontrolled title input when a chip replaces its text.
  const [titleInputKey, setTitleInputKey] = useState(0);

  function changeAllDay(isOn: boolean) {
    if (isOn === isSlotAllDay) return;
    if (isOn) setPartialRange(slotField.slot);
    slotField.replaceRange(isOn ? ALL_DAY_RANGE : partialRange);
  }

  function selectSuggestion(suggestion: (typeof SUGGESTIONS)[number]) {
    const title = t(`reservation.blockedTime.suggestions.${suggestion}`);
    form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
    setTitleInputKey(titleInputKey + 1);
    if (suggestion === 'dayOff') changeAllDay(true);
  }

  return (
    <>
      <View className="gap-1 rounded-card bg-card px-3 pb-1.5 pt-3">
        <FormTextField
          key={titleInputKey}
          control={control}
          name="title"
          label={t('reservation.blockedTime.title')}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {SUGGESTIONS.map((suggestion) => (
            <Chip
              key={suggestion}
              label={t(`reservation.blockedTime.suggestions.${suggestion}`)}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </View>
      </View>
      <SlotCard recordId={recordId} field={slotField} hasTimeFields={!isSlotAllDay}>
        <View className="-my-2 px-1">
          <SwitchRow
            title={t('reservation.fields.allDay')}
            value={isSlotAllDay}
            onChange={changeAllDay}
          />
        </View>
      </SlotCard>
      <ListCard>
        <RepeatRow recordId={recordId} field={slotField} detail={detail} />
      </ListCard>
    </>
  );
}
