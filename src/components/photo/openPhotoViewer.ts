import { router } from 'expo-router';

import { routes } from '@/navigation/routes';

export function openPhotoViewer(hashes: string[], index = 0): void {
  router.push(routes.photos(hashes, index));
}
