const UNITS = ['KB', 'MB', 'GB'];

/** Uses decimal units, as a phone's storage settings do: `820 KB`, `7.4 MB`, `12 MB`. */
export function formatByteSize(byteCount: number): string {
  let size = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < UNITS.length - 1) {
    size /= 1000;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
