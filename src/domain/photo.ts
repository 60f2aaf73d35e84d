const MAX_PHOTO_EDGE = 1600;
export const TARGET_PHOTO_SIZE_BYTES = 300_000;

/** JPEG qualities to try in order, until one meets TARGET_PHOTO_SIZE_BYTES. */
export const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35] as const;

export interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, to a long edge of MAX_PHOTO_EDGE. */
export function limitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the SHA-256 hashes in a comma-separated list. A hash names a file, so other text is dropped. */
export function parsePhotoHashes(text: string): string[] {
  return [...new Set(text.split(','))].filter((hash) => /^[0-9a-f]{64}$/.test(hash));
}
