import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import {
  getChosenSide,
  MERGE_SIDES,
  type MergeChoices,
  type MergeConflict,
  type MergeSide,
} from '@/domain/customerMerge';
import type { MergeComparison } from '@/store/api/mergeApi';

import { ConflictChoice } from './ConflictChoice';
import { useConflictText } from './useConflictText';

interface MergeConflictsCardProps {
  comparison: MergeComparison;
  conflicts: MergeConflict[];
  choices: MergeChoices;
  onChange: (choices: MergeChoices) => void;
}

export function MergeConflictsCard({
  comparison,
  conflicts,
  choices,
  onChange,
}: MergeConflictsCardProps) {
  const { t } = useTranslation();
  const { getLabel, formatValue } = useConflictText(comparison.customItems);

  function getOption(conflict: MergeConflict, side: MergeSide) {
    if (conflict.key !== 'photoHash') return { text: formatValue(conflict, side) };
    const { name, photoHash } = comparison[side];
    return {
      text: t('merge.photoOf', { name, number: MERGE_SIDES.indexOf(side) + 1 }),
      picture: <Avatar name={name} photoHash={photoHash} size={64} />,
    };
  }

  if (conflicts.length === 0) {
    return <Notice tone="success" icon="check-circle" message={t('merge.noConflicts')} />;
  }
  return (
    <Section title={t('merge.conflicts')}>
      <View className="gap-3 rounded-card bg-card p-3">
        {conflicts.map((conflict) => (
          <ConflictChoice
            key={conflict.key}
            label={getLabel(conflict)}
            getOption={(side) => getOption(conflict, side)}
            value={getChosenSide(choices, conflict.key)}
            onChange={(side) => onChange({ ...choices, [conflict.key]: side })}
          />
        ))}
      </View>
    </Section>
  );
}
