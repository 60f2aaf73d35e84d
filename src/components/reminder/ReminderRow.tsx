import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { PlusPill } from '@/components/plus/PlusPill';
import type { LocalDate } from '@/domain/date';
import { getReminderInstant } from '@/domain/reminder';
import { REMINDER_OFFSETS, type ReminderOffset } from '@/domain/reservation';
import type { MinuteOfDay } from '@/domain/time';
import { useFeatureGate, useHasFeature } from '@/hooks/useSubscription';

import { ReminderNotice } from './ReminderNotice';

interface ReminderRowProps {
  value: ReminderOffset | null;
  onChange: (value: ReminderOffset | null) => void;
  date: LocalDate;
  start: MinuteOfDay;
}

export function ReminderRow({ value, onChange, date, start }: ReminderRowProps) {
  const { t } = useTranslation();
  const hasReminders = useHasFeature('reminders');
  const requireFeature = useFeatureGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // After a lapse, the reminder that the reservation already has remains selectable.
  const [existingOffset] = useState(value);
  // The choice that opened the paywall takes effect if the owner subscribes there.
  const deferredOffsetRef = useRef<ReminderOffset | null>(null);

  const applyDeferredOffset = useEffectEvent(() => {
    if (deferredOffsetRef.current !== null) onChange(deferredOffsetRef.current);
    deferredOffsetRef.current = null;
  });

  useEffect(() => {
    if (hasReminders) applyDeferredOffset();
  }, [hasReminders]);

  const getOffsetLabel = (offset: ReminderOffset | null) =>
    t(offset === null ? 'reminder.offsets.none' : `reminder.offsets.minutes${offset}`);
  const isFreeOption = (offset: ReminderOffset | null) =>
    offset === null || offset === existingOffset;

  function selectOffset(offset: ReminderOffset | null) {
    const isAllowed = isFreeOption(offset) || requireFeature('reminders');
    deferredOffsetRef.current = isAllowed ? null : offset;
    if (isAllowed) onChange(offset);
  }

  return (
    <View>
      <ListRow
        leading={<Icon name="bell-outline" color="muted" />}
        title={t('reminder.title')}
        value={getOffsetLabel(value)}
        trailing={value === null && <PlusPill feature="reminders" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {value !== null && <ReminderNotice triggerAt={getReminderInstant(date, start, value)} />}
      {isSheetOpen && (
        <OptionSheet
          title={t('reminder.title')}
          options={[null, ...REMINDER_OFFSETS].map((offset) => ({
            value: offset,
            label: getOffsetLabel(offset),
            trailing: !isFreeOption(offset) && <PlusPill feature="reminders" />,
          }))}
          value={value}
          onSelect={selectOffset}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
