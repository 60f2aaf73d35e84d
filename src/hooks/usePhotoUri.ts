import { useGetPhotoUriQuery } from '@/store/api/photoApi';

/** Returns undefined while loading, and null when the file is missing or cannot be read. */
export function usePhotoUri(hash: string): string | null | undefined {
  // `data` would keep the previous hash's URI in a recycled list row.
  const { currentData, isError } = useGetPhotoUriQuery(hash);
  return isError ? null : currentData;
}
