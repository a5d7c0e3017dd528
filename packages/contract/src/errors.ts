import { z } from 'zod';

/** Every error the API can answer with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_credentials: 401,
  second_factor_needed: 401,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  cart_not_ready: 409,
  out_of_stock: 409,
  quote_expired: 409,
  quote_changed: 409,
  payment_in_progress: 409,
  checkout_closed: 409,
  wrong_state: 409,
  too_large: 413,
  unsupported_file: 415,
  unreadable_file: 422,
  over_limit: 422,
  does_not_fit: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  error: z.looseObject({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.output<typeof errorReply>['error'];
