import { useToday } from '@/hooks/useClock';
import { usePagedItems } from '@/hooks/usePagedItems';
import {
  useListBirthdayCustomersInfiniteQuery,
  useListOverdueCustomersInfiniteQuery,
} from '@/store/api/followUpApi';

export function useFollowUpLists() {
  const today = useToday();
  return {
    today,
    overdue: usePagedItems(useListOverdueCustomersInfiniteQuery(today)),
    birthdays: usePagedItems(useListBirthdayCustomersInfiniteQuery(today)),
  };
}
