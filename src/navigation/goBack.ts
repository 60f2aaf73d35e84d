import { router } from 'expo-router';

import { routes } from './routes';

/** A screen opened by a link may have no history; it then returns to the calendar. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.calendar);
}
