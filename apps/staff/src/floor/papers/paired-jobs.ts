import type { FloorItem, FloorOrder } from '@printshop/contract';
import { liveItems } from '../status';

export interface PairedJob {
  garments: FloorItem[];
  transfers: FloorItem[];
}

/** The groups of lines that `pairedLineId` joins, in whichever direction it points. */
export function pairedJobs(order: FloorOrder): PairedJob[] {
  const groupOf = new Map(order.items.map((item) => [item.id, [item]]));
  for (const { id, pairedLineId } of order.items) {
    const [own, other] = [groupOf.get(id), groupOf.get(pairedLineId ?? '')];
    if (!own || !other || own === other) continue;
    other.push(...own);
    for (const member of own) groupOf.set(member.id, other);
  }
  return [...new Set(groupOf.values())]
    .map((group) => liveItems(order).filter((item) => group.includes(item)))
    .map((items) => ({
      garments: items.filter((item) => item.kind === 'blank'),
      transfers: items.filter((item) => item.kind === 'transfer'),
    }))
    .filter(({ garments, transfers }) => garments.length > 0 && transfers.length > 0);
}
