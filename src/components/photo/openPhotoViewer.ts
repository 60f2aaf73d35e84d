import { router } from 'expo-router';

export function openPhotoViewer(hashes: string[], index = 0): void {
  router.push({ pathname: '/photos', params: { hashes: hashes.join(','), index } });
}
