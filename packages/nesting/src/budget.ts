/** A share of the time limit. */
export interface Budget {
  leftMs(): number;
  /** A budget that ends once this share of what is left has passed. */
  share(fraction: number): Budget;
}

export function createBudget(limitMs = 1500, nowMs: () => number = Date.now): Budget {
  const endMs = nowMs() + limitMs;
  const leftMs = (): number => endMs - nowMs();
  return { leftMs, share: (fraction) => createBudget(Math.max(0, leftMs()) * fraction, nowMs) };
}
