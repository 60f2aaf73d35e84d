import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/layout/FormLoader';
import { getToday } from '@/domain/date';
import { dateParam, textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useGetChartEditorDataQuery } from '@/store/api/chartApi';

import { ChartEditor } from './ChartEditor';

export function ChartEditScreen() {
  const { t } = useTranslation();
  const params = useRouteParams({ id: textParam, customerId: textParam, date: dateParam });
  const { id, customerId = '', date = getToday() } = params;
  const editorQuery = useGetChartEditorDataQuery(id ? { chartId: id } : { customerId });
  return (
    <FormLoader title={t(id ? 'chart.editTitle' : 'chart.newTitle')} query={editorQuery}>
      {(data) => <ChartEditor {...data} date={date} />}
    </FormLoader>
  );
}
