/**
 * Returns `storage` entries for openApp that hold the secure items in `items`. The first launch
 * after an install deletes such items, so the entries also record an earlier launch.
 */
export function buildSecureEntries(items) {
  const entries = Object.entries(items).map(([key, value]) => [`dev.secure.${key}`, value]);
  return { isInstalled: 'true', ...Object.fromEntries(entries) };
}
