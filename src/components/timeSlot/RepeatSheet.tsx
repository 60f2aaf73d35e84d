import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { getRepeatError } from '@/domain/repeat';
import {
  toRepeatChange,
  toRepeatFormValues,
  toRepeatRule,
  type RepeatFormValues,
  type RepeatFrequency,
} from '@/domain/repeatForm';
import { getEffectiveRule, getStoredRule, type OccurrenceDetail } from '@/domain/series';

import { RepeatPreview } from './RepeatPreview';
import { RepeatRuleFields } from './RepeatRuleFields';
import type { SlotField } from './useSlotField';

const FREQUENCIES: RepeatFrequency[] = ['never', 'week', 'month'];

interface RepeatSheetProps {
  recordId: string;
  field: SlotField;
  detail: OccurrenceDetail | null;
  onClose: () => void;
}

/** Every change goes straight to the form, so that dismissing the sheet loses nothing. */
export function RepeatSheet({ recordId, field, detail, onClose }: RepeatSheetProps) {
  const { t } = useTranslation();
  const { slot } = field;
  const [values, setValues] = useState(() =>
    toRepeatFormValues(getEffectiveRule(detail, slot.repeat), slot.date),
  );

  function changeValues(changes: Partial<RepeatFormValues>) {
    const newValues = { ...values, ...changes };
    setValues(newValues);
    field.changeRepeat(toRepeatChange(toRepeatRule(newValues), getStoredRule(detail)));
  }

  return (
    <Sheet title={t('repeat.title')} onClose={onClose} isFullHeight>
      <View className="gap-4">
        <SegmentedControl
          label={t('repeat.title')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`repeat.frequencies.${value}`) }))}
          value={values.frequency}
          onChange={(frequency) => changeValues({ frequency })}
        />
        {values.frequency === 'never' ? (
          <Text color="muted">{t('repeat.hint')}</Text>
        ) : (
          <>
            <RepeatRuleFields values={values} onChange={changeValues} />
            <RepeatPreview recordId={recordId} slot={slot} detail={detail} />
          </>
        )}
        <Button
          label={t('common.done')}
          isDisabled={getRepeatError(slot.date, slot.repeat) !== undefined}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
