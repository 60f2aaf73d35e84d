import { ApiError } from '../http/apiError.js';

export function createQuotaError(limitBytes: number): ApiError {
  const message = `The account would exceed its limit of ${limitBytes} bytes`;
  return new ApiError({ code: 'quota_exceeded', message, limitBytes });
}
