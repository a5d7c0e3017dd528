import type { ErrorBody, ErrorCode } from '@printshop/contract';

/** A refusal that the caller is told about. Any other error is logged and answered as `internal`. */
export class ApiError extends Error {
  readonly body: ErrorBody;
  constructor(
    code: ErrorCode,
    message: string,
    more?: { fields?: Record<string, string>; [key: string]: unknown },
  ) {
    super(message);
    this.body = { code, message, ...more };
  }
}

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError('invalid_input', message, { fields: { [field]: message } });

/** Also the answer for another customer's things, so that their ids reveal nothing. */
export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw new ApiError('not_found', `That ${what} was not found.`);
  return row;
}
