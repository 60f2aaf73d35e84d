import { ApiError } from '../http/apiError.js';

export function assertWithinQuota(requiredBytes: number, limitBytes: number): void {
  if (requiredBytes <= limitBytes) return;
  throw new ApiError({
    code: 'quota_exceeded',
    message: `The account would hold ${requiredBytes} bytes; the limit is ${limitBytes}`,
    limitBytes,
  });
}
