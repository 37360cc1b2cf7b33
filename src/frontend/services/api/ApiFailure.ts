import type {ApiError, ErrorCode} from '../../../shared/contracts/errors';

/** `offline` covers every case in which our server gave no usable answer. */
export type FailureCode = ErrorCode | 'offline';

export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly field?: string;
  readonly retryAfterS?: number;

  constructor(refusal?: ApiError) {
    super(refusal?.message ?? 'The server cannot be reached.');
    this.name = 'ApiFailure';
    this.code = refusal?.code ?? 'offline';
    this.field = refusal?.field;
    this.retryAfterS = refusal?.retryAfterS;
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiFailure ? error.code : 'internal';
}
