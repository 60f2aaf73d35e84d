import {
  importPhotos,
  pickLibraryPhotos,
  recoverPendingPhotos,
  type FormRoute,
  type ImportedPhotos,
  type RecoveredPhotos,
} from '@/services/photoImport';

import { baseApi, createQueryFn } from './baseApi';

const photoApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPhotoUri: build.query<string | null, string>({
      queryFn: createQueryFn(({ adapters }, hash) => adapters.photoStorage.getUri(hash)),
      providesTags: ['Photo'],
    }),
    pickLibraryPhotos: build.mutation<string[], { selectionLimit: number; formRoute: FormRoute }>({
      queryFn: createQueryFn(pickLibraryPhotos),
    }),
    importPhotos: build.mutation<ImportedPhotos, string[]>({
      queryFn: createQueryFn(importPhotos),
      // An import can bring back a file that was missing.
      invalidatesTags: ['Photo'],
    }),
    recoverPendingPhotos: build.mutation<RecoveredPhotos | null, void>({
      queryFn: createQueryFn(recoverPendingPhotos),
    }),
  }),
});

export const {
  useGetPhotoUriQuery,
  usePickLibraryPhotosMutation,
  useImportPhotosMutation,
  useRecoverPendingPhotosMutation,
} = photoApi;
