import { router } from 'expo-router';

import type { ScheduleEntry } from '@/domain/schedule';
import { routes } from '@/navigation/routes';

/** Opens the form of a reservation or a blocked time. */
export function openEntry({ kind, id }: ScheduleEntry): void {
  router.navigate(
    kind === 'reservation' ? routes.editReservation({ id }) : routes.editBlockedTime({ id }),
  );
}
