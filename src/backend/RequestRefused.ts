import {
  ERRORS,
  type ApiError,
  type ErrorCode,
} from '../shared/contracts/errors';

/** An expected "no" to a request or a socket event. Its details go to the caller, never to the log. */
export class RequestRefused extends Error {
  readonly status: number;
  readonly answer: ApiError;

  constructor(code: ErrorCode, details: Partial<Omit<ApiError, 'code'>> = {}) {
    super(code);
    const [status, message] = ERRORS[code];
    this.status = status;
    this.answer = {code, message, ...details};
  }
}
