import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted: an automatic lock would suspend a long transfer. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
