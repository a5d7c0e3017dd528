import Stripe from 'stripe';
import { ProviderError } from './provider-error';

export interface StripeSettings {
  secretKey: string;
  apiUrl: string;
  timeoutMs: number;
}

/** The SDK repeats a failed call once, with the same idempotency key. */
export function openStripe({ secretKey, apiUrl, timeoutMs }: StripeSettings): Stripe {
  const { hostname: host, port, protocol } = new URL(apiUrl);
  const isPlain = protocol === 'http:';
  return new Stripe(secretKey, {
    host,
    port: port || (isPlain ? 80 : 443),
    protocol: isPlain ? 'http' : 'https',
    timeout: timeoutMs,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

/** Stripe understood the call and said no, so the same call will not do better later. */
export const isRefusal = (error: unknown): error is InstanceType<typeof Stripe.errors.StripeError> =>
  error instanceof Stripe.errors.StripeInvalidRequestError || error instanceof Stripe.errors.StripeCardError;

/** For a `catch` where a refusal is no fault, as when the thing is already done. */
export function allowRefusal(error: unknown): undefined {
  if (!isRefusal(error)) throw error;
}

/** Gives every function of an adapter one kind of failure for whatever Stripe's SDK throws. */
export function withProviderErrors<Adapter extends object>(adapter: Adapter): Adapter {
  const rethrow = (error: unknown): never => {
    throw error instanceof Stripe.errors.StripeError ? new ProviderError('Stripe', error) : error;
  };
  const guard = (member: unknown): unknown =>
    typeof member === 'function'
      ? (...args: unknown[]) => {
          const result = member(...args);
          return result instanceof Promise ? result.catch(rethrow) : result;
        }
      : member;
  return Object.fromEntries(
    Object.entries(adapter).map(([name, member]) => [name, guard(member)]),
  ) as Adapter;
}

export const idOf = (thing: string | { id: string }): string =>
  typeof thing === 'string' ? thing : thing.id;
export const fromUnixTime = (seconds: number): Date => new Date(seconds * 1000);
