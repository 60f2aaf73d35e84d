import { deleteChart, findLatestChart, listCharts } from '@/db/chartRepository';
import type { Chart, ChartInput } from '@/domain/chart';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';
import {
  loadChartEditorData,
  saveCustomerChart,
  type ChartEditorData,
  type ChartEditorTarget,
} from '@/services/charts';

import { baseApi, createQueryFn } from './baseApi';
import { OFFSET_PAGE_OPTIONS } from './pageOptions';

const chartApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCustomerCharts: build.infiniteQuery<Page<Chart>, string, number>({
      infiniteQueryOptions: OFFSET_PAGE_OPTIONS,
      queryFn: createQueryFn(async ({ database }, { queryArg: customerId, pageParam: offset }) =>
        buildPage(
          await listCharts(database, customerId, { limit: PAGE_QUERY_LIMIT, offset }),
          offset,
        ),
      ),
      providesTags: ['Chart'],
    }),
    getLatestChart: build.query<Chart | null, string>({
      queryFn: createQueryFn(({ database }, customerId) => findLatestChart(database, customerId)),
      providesTags: ['Chart'],
    }),
    getChartEditorData: build.query<ChartEditorData | null, ChartEditorTarget>({
      queryFn: createQueryFn(loadChartEditorData),
      providesTags: ['Chart', 'Customer'],
    }),
    saveChart: build.mutation<void, ChartInput>({
      queryFn: createQueryFn(saveCustomerChart),
      invalidatesTags: ['Chart'],
    }),
    deleteChart: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, chartId) => deleteChart(database, chartId)),
      invalidatesTags: ['Chart'],
    }),
  }),
});

export const {
  useListCustomerChartsInfiniteQuery,
  useGetLatestChartQuery,
  useGetChartEditorDataQuery,
  useSaveChartMutation,
  useDeleteChartMutation,
} = chartApi;
