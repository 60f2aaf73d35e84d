import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateField';
import { Section, SectionTitle } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { MAX_WEEK_INTERVAL } from '@/domain/repeat';
import type { RepeatFormValues } from '@/domain/repeatForm';

const WEEK_COUNTS = Array.from({ length: MAX_WEEK_INTERVAL }, (_, index) => index + 1);
const END_TYPES = ['count', 'date'] as const;

interface RepeatRuleFieldsProps {
  values: RepeatFormValues;
  onChange: (changes: Partial<RepeatFormValues>) => void;
}

/** The interval and the end of a weekly or monthly rule. */
export function RepeatRuleFields({ values, onChange }: RepeatRuleFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      {values.frequency === 'week' && (
        <View>
          <SectionTitle title={t('repeat.every')} />
          <View className="flex-row flex-wrap gap-x-2">
            {WEEK_COUNTS.map((weekCount) => (
              <Chip
                key={weekCount}
                label={t('repeat.weeks', { count: weekCount })}
                isSelected={weekCount === values.weekCount}
                onPress={() => onChange({ weekCount })}
              />
            ))}
          </View>
        </View>
      )}
      <Section title={t('repeat.ends')}>
        <SegmentedControl
          label={t('repeat.ends')}
          options={END_TYPES.map((value) => ({ value, label: t(`repeat.endTypes.${value}`) }))}
          value={values.endType}
          onChange={(endType) => onChange({ endType })}
        />
        {values.endType === 'count' ? (
          <TextField
            label={t('repeat.count')}
            inputMode="numeric"
            selectTextOnFocus
            defaultValue={values.countText}
            onChangeText={(countText) => onChange({ countText })}
          />
        ) : (
          <DateField
            label={t('repeat.endDate')}
            value={values.endDate}
            onChange={(endDate) => onChange({ endDate })}
          />
        )}
      </Section>
    </>
  );
}
