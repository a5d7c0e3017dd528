import type { ItemState } from './order-state';

const BEFORE_PRINTING = ['placed', 'queued', 'held', 'cancelled'];

/** A customer may cancel until printing starts. An item that went back for a reprint has been printed. */
export function canCustomerCancel(
  items: readonly { state: ItemState; timeline: readonly { state: string }[] }[],
): boolean {
  const live = items.filter(({ state }) => state !== 'cancelled');
  return (
    live.length > 0 &&
    live.every(({ timeline }) => timeline.every(({ state }) => BEFORE_PRINTING.includes(state)))
  );
}
