import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorBody,
  type ErrorCode,
} from '../schemas/error.js';

interface ApiErrorDetails extends ErrorOptions {
  serverTime?: string;
  refusedIds?: string[];
  retryAfterSeconds?: number;
}

/** A failure whose code and message are safe to send to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }

  toBody(): ErrorBody {
    const { serverTime, refusedIds } = this.details;
    return {
      error: { code: this.code, message: this.message, serverTime, refusedIds },
    };
  }
}
