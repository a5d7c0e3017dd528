import { type Dinero, dinero, halfUp, multiply, toSnapshot, transformScale, USD } from 'dinero.js';

/** An exact decimal: `amount` divided by ten to the power of `scale`. */
export interface Factor {
  amount: number;
  scale: number;
}

/** Keeps three decimals, enough for a tax rate such as 8.875%. */
export const percentFactor = (percent: number): Factor => ({ amount: Math.round(percent * 1000), scale: 5 });

/** Multiplies exactly, then rounds half up once. */
export function scaleCents(cents: number, ...factors: Factor[]): number {
  const exact = factors.reduce<Dinero<number>>(
    (money, factor) => multiply(money, factor),
    dinero({ amount: cents, currency: USD }),
  );
  return toSnapshot(transformScale(exact, 2, halfUp)).amount;
}

export const percentOfCents = (cents: number, percent: number): number =>
  scaleCents(cents, percentFactor(percent));

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** Splits an amount in proportion to the weights, by largest remainder, so the shares add up exactly. */
export function spreadCents(cents: number, weights: readonly number[]): number[] {
  const whole = BigInt(sum(weights));
  if (whole === 0n) return weights.map(() => 0);
  const shares = weights.map((weight) => {
    const exact = BigInt(cents) * BigInt(weight);
    return { cents: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const leftOver = cents - sum(shares.map((share) => share.cents));
  for (const share of [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, leftOver))
    share.cents += 1;
  return shares.map((share) => share.cents);
}

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export const formatCents = (cents: number): string =>
  `${cents < 0 ? '−' : ''}${dollars.format(Math.abs(cents) / 100)}`;
