import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { RadioTiles } from '@/components/common/RadioTiles';
import { Text } from '@/components/common/Text';
import { parseImportedDate, type DateOrder } from '@/domain/import/parseDate';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBirthday } from '@/i18n/formatBirthday';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

interface DateOrderQuestionProps {
  ambiguousText: string;
  order: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousText, order, onChange }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const question = t('dataTransfer.mapping.dateQuestion', { text: ambiguousText });
  const options = DATE_ORDERS.flatMap((value) => {
    const date = parseImportedDate(ambiguousText, value);
    return date === undefined ? [] : { value, label: formatBirthday(date, language) };
  });

  return (
    <Card className="gap-3 border border-accent">
      <Text isBold>{question}</Text>
      <RadioTiles label={question} options={options} value={order} onChange={onChange} />
    </Card>
  );
}
