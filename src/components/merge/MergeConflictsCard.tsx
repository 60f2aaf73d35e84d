import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Notice } from '@/components/common/Notice';
import { RadioTiles, type TileOption } from '@/components/common/RadioTiles';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import {
  getChosenSide,
  MERGE_SIDES,
  type MergeChoices,
  type MergeConflict,
  type MergeSide,
} from '@/domain/customerMerge';
import type { MergeComparison } from '@/store/api/mergeApi';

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

  function buildOption(conflict: MergeConflict, side: MergeSide): TileOption<MergeSide> {
    if (conflict.key !== 'photoHash') return { value: side, label: formatValue(conflict, side) };
    const { name, photoHash } = comparison[side];
    return {
      value: side,
      label: t('merge.photoOf', { name, number: MERGE_SIDES.indexOf(side) + 1 }),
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
          <View key={conflict.key} className="gap-1">
            <Text aria-hidden variant="caption" color="muted" className="px-1">
              {getLabel(conflict)}
            </Text>
            <RadioTiles
              label={getLabel(conflict)}
              options={MERGE_SIDES.map((side) => buildOption(conflict, side))}
              value={getChosenSide(choices, conflict.key)}
              onChange={(side) => onChange({ ...choices, [conflict.key]: side })}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}
