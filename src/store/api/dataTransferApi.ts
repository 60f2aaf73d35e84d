import { deleteImportedRecords, type ImportedRecordIds } from '@/db/importRepository';
import type { ImportSource } from '@/domain/import/parseRow';
import type { Language } from '@/domain/preferences';
import { createI18n } from '@/i18n/i18n';
import { exportCustomers } from '@/services/export/exportCustomers';
import {
  exportRecords,
  type ExportResult,
  type RecordExport,
} from '@/services/export/exportRecords';
import { importCustomers, type ImportResult } from '@/services/import/importCustomers';
import { previewImport, type ImportPreview } from '@/services/import/previewImport';

import { baseApi, createQueryFn } from './baseApi';

const IMPORTED_TAGS = ['Customer', 'Tag', 'CustomItem'] as const;

const dataTransferApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** A mutation, because a query would serialize the whole sheet into its cache key. */
    previewImport: build.mutation<ImportPreview, ImportSource>({
      queryFn: createQueryFn(previewImport),
    }),
    importCustomers: build.mutation<
      ImportResult,
      { source: ImportSource; onProgress: (progress: number) => void; signal: AbortSignal }
    >({
      queryFn: createQueryFn((context, { source, onProgress, signal }) =>
        importCustomers(context, source, onProgress, signal),
      ),
      invalidatesTags: IMPORTED_TAGS,
    }),
    undoImport: build.mutation<void, ImportedRecordIds>({
      queryFn: createQueryFn(({ database }, ids) =>
        database.transaction((transaction) => deleteImportedRecords(transaction, ids)),
      ),
      invalidatesTags: IMPORTED_TAGS,
    }),
    exportCustomers: build.mutation<ExportResult, Language>({
      queryFn: createQueryFn((context, language) =>
        exportCustomers(context, createI18n(language).t),
      ),
    }),
    exportRecords: build.mutation<ExportResult, RecordExport & { language: Language }>({
      queryFn: createQueryFn((context, { language, ...request }) =>
        exportRecords(context, request, createI18n(language).t),
      ),
    }),
  }),
});

export const {
  usePreviewImportMutation,
  useImportCustomersMutation,
  useUndoImportMutation,
  useExportCustomersMutation,
  useExportRecordsMutation,
} = dataTransferApi;
