/** The height of a standard phone banner. */
export const AD_SLOT_HEIGHT = 50;

/** An AdSlot renders over AdBanner's placeholder, which stays visible while there is no ad. */
export function EmptyAdSlot() {
  return null;
}
