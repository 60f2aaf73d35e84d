import { createBackend } from '@/adapters/backend';
import {
  featureRequestDraftSchema,
  type FeatureRequest,
  type FeatureRequestDraft,
} from '@/domain/featureRequest';
import { defineStoredValue } from '@/services/storedValue';

import { backendApi } from './backendApi';
import { createQueryFn } from './baseApi';

const storedDraft = defineStoredValue('featureRequestDraft', featureRequestDraftSchema, {
  message: '',
  contact: '',
});

const featureRequestApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    getFeatureRequestDraft: build.query<FeatureRequestDraft, void>({
      queryFn: createQueryFn(({ adapters }) => storedDraft.read(adapters.keyValueStorage)),
      // Each visit reads the draft again, so saving it needs no invalidation.
      keepUnusedDataFor: 0,
    }),
    saveFeatureRequestDraft: build.mutation<void, FeatureRequestDraft>({
      queryFn: createQueryFn(({ adapters }, draft) =>
        storedDraft.write(adapters.keyValueStorage, draft),
      ),
    }),
    sendFeatureRequest: build.mutation<void, FeatureRequest>({
      queryFn: createQueryFn(async ({ adapters }, request) => {
        await createBackend(adapters).sendFeatureRequest(request);
        await storedDraft.remove(adapters.keyValueStorage);
      }),
    }),
  }),
});

export const {
  useGetFeatureRequestDraftQuery,
  useSaveFeatureRequestDraftMutation,
  useSendFeatureRequestMutation,
} = featureRequestApi;
