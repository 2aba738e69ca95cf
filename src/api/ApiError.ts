import {isAxiosError} from 'axios';
import type {ErrorCode, Schemas} from './types';

export type FailureCode = ErrorCode | 'network' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** Undefined when no response arrived. */
    readonly status?: number,
    readonly fields: Schemas['FieldError'][] = [],
    readonly retryAfterSeconds?: number,
  ) {
    super(`API call failed with code ${code}`);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError('network');
  }
  const {status, data, headers} = error.response;
  return new ApiError(
    data?.code ?? 'unknown',
    status,
    data?.fields ?? [],
    Number(headers['retry-after']) || undefined,
  );
}

export function getErrorCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** True when the same call may succeed later. A write may already have been applied. */
export function isTransient(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === undefined || error.status >= 500)
  );
}
