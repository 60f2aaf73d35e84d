import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { getEffectiveRule, type OccurrenceDetail } from '@/domain/series';

import { RepeatPreview } from './RepeatPreview';
import { RepeatSheet } from './RepeatSheet';
import type { SlotField } from './useSlotField';

interface RepeatRowProps {
  recordId: string;
  field: SlotField;
  /** Null for a new record. */
  detail: OccurrenceDetail | null;
}

export function RepeatRow({ recordId, field, detail }: RepeatRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rule = getEffectiveRule(detail, field.slot.repeat);

  function describeRule(): string {
    if (!rule) return t('repeat.frequencies.never');
    if (rule.intervalUnit === 'month') return t('repeat.everyMonth');
    return rule.intervalCount === 1
      ? t('repeat.everyWeek')
      : t('repeat.everyWeeks', { weekCount: rule.intervalCount });
  }

  return (
    <View>
      <ListRow
        leading={<Icon name="repeat" color="muted" />}
        title={t('repeat.title')}
        value={describeRule()}
        onPress={() => setIsSheetOpen(true)}
      />
      {rule && !isSheetOpen && (
        <View className="pb-3">
          <RepeatPreview recordId={recordId} slot={field.slot} detail={detail} />
        </View>
      )}
      {isSheetOpen && (
        <RepeatSheet
          recordId={recordId}
          field={field}
          detail={detail}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
