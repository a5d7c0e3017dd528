import { randomUUID } from 'node:crypto';
import { type LineChoice, lineChoice } from '@printshop/contract';
import type { Tx } from '../../db/database';
import { cartLines } from '../../db/schema/cart';

/** Adds the choices of earlier lines, sound or not, with pairs linked to their copies. Maps each old id to its new one. */
export async function copyLines(
  tx: Tx,
  userId: string,
  lines: (LineChoice & { id: string })[],
): Promise<Map<string, string>> {
  const newIds = new Map<string, string>(lines.map(({ id }) => [id, randomUUID()]));
  await tx.insert(cartLines).values(
    lines.map((line) => ({
      id: newIds.get(line.id),
      userId,
      choice: { ...lineChoice.parse(line), pairedLineId: newIds.get(line.pairedLineId ?? '') ?? null },
    })),
  );
  return newIds;
}
