import type { ErrorBody } from '@printshop/contract';
import { isAxiosError } from 'axios';

/** The API's error, or `unreachable` when no answer of the API's own came back. */
export interface Failure {
  code: ErrorBody['code'] | 'unreachable';
  message: string;
  fields?: Record<string, string>;
}

export const UNREACHABLE: Failure = {
  code: 'unreachable',
  message: "Can't reach the shop. Check your connection and try again.",
};

export class ApiFailure extends Error {
  readonly failure: Failure;
  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

/** Reads anything that a call or a hook can throw. */
export function toFailure(error: unknown): Failure {
  if (error instanceof ApiFailure) return error.failure;
  if (isAxiosError<{ error?: ErrorBody }>(error)) return error.response?.data?.error ?? UNREACHABLE;
  return { code: 'internal', message: 'Something went wrong. Try again.' };
}
