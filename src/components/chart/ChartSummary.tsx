import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { listChartFieldKeys, MAX_PAIN_LEVEL, type Chart } from '@/domain/chart';
import { useFormatDate } from '@/hooks/useFormatDate';

const MAX_FIELD_LINE_COUNT = 3;
const MAX_BODY_LINE_COUNT = 6;

/** A chart's date, template, filled fields and notes. */
export function ChartSummary({ chart: { date, template, fields, body } }: { chart: Chart }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatDate();
  const { templateKeys, otherKeys } = listChartFieldKeys(template, fields);
  const filledKeys = [...templateKeys, ...otherKeys].filter((key) => fields[key]);

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-2 pb-1">
        <Text isBold className="shrink">
          {formatDate(date, 'full')}
        </Text>
        <Pill label={t(`chart.templates.${template}`)} />
      </View>
      {filledKeys.map((key) => (
        <View key={key} className="flex-row gap-2">
          <Text variant="secondary" color="muted" className="w-[34%]">
            {t(`chart.fields.${key}`)}
          </Text>
          <Text variant="secondary" numberOfLines={MAX_FIELD_LINE_COUNT} className="flex-1">
            {key === 'pain'
              ? t('chart.pain.value', { level: Number(fields.pain), maxLevel: MAX_PAIN_LEVEL })
              : fields[key]}
          </Text>
        </View>
      ))}
      {body !== '' && (
        <Text variant="secondary" numberOfLines={MAX_BODY_LINE_COUNT} className="pt-0.5">
          {body}
        </Text>
      )}
    </View>
  );
}
