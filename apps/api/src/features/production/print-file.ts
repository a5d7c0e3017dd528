import { join } from 'node:path';
import { repeatOnSheet } from '@printshop/core';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { ApiError, found } from '../../api-error';
import type { PrintPlan } from '../../db/sale';
import { orderItems, orders } from '../../db/schema/orders';
import { printFiles } from '../../db/schema/production';
import { defineJob } from '../../jobs/define-job';
import type { Shop } from '../../shop';
import { printSource } from '../artwork';
import { sendFile, withScratch } from '../files';

export const printFileJob = defineJob<{ itemId: string }>('make-print-file', { heavy: true });

async function readItem(
  { db }: Shop,
  itemId: string,
): Promise<{ plan: PrintPlan; name: string; fileKey: string | null }> {
  const [row] = await db
    .select({ item: orderItems, number: orders.number, fileKey: printFiles.fileKey })
    .from(orderItems)
    .innerJoin(orders, eq(orders.id, orderItems.orderId))
    .leftJoin(printFiles, eq(printFiles.itemId, orderItems.id))
    .where(eq(orderItems.id, itemId));
  const { item, number, fileKey } = found(row, 'item');
  if (!item.line.print) throw new ApiError('not_found', 'That item is a blank, so it has no print file.');
  const name = `${number}-${item.position + 1}-${item.line.finishId}-x${item.line.shown.quantity}.png`;
  return { plan: item.line.print, name, fileKey };
}

async function render(shop: Shop, plan: PrintPlan, folder: string, outPath: string): Promise<void> {
  if (plan.layout === 'whole')
    return shop.pool.run('renderPiece', [await printSource(shop, plan.artworkId, folder), plan, outPath]);
  const planned =
    plan.layout === 'placed' ? plan.pieces : [{ ...plan.piece, positions: repeatOnSheet(plan.piece, plan) }];
  const pieces = await Promise.all(
    planned.map(async (piece) => ({ ...piece, source: await printSource(shop, piece.artworkId, folder) })),
  );
  return shop.pool.run('composeSheet', [plan, pieces, outPath]);
}

export async function makePrintFile(shop: Shop, { itemId }: { itemId: string }): Promise<void> {
  const { plan } = await readItem(shop, itemId);
  const fileKey = `print-files/${itemId}.png`;
  await withScratch(shop, async (folder) => {
    const outPath = join(folder, 'print.png');
    await render(shop, plan, folder, outPath);
    await shop.files.put(fileKey, outPath);
  });
  await shop.db.update(printFiles).set({ fileKey }).where(eq(printFiles.itemId, itemId));
}

/** The first request starts the job, and so does one that finds it overdue. */
export async function sendPrintFile(shop: Shop, itemId: string, reply: FastifyReply): Promise<FastifyReply> {
  const { fileKey, name } = await readItem(shop, itemId);
  if (fileKey) return sendFile(shop, reply, fileKey, name);
  await shop.db.transaction(async (tx) => {
    const claimed = await tx
      .insert(printFiles)
      .values({ itemId })
      .onConflictDoUpdate({
        target: printFiles.itemId,
        set: { requestedAt: sql`now()` },
        setWhere: and(
          isNull(printFiles.fileKey),
          lt(printFiles.requestedAt, sql`now() - interval '5 minutes'`),
        ),
      })
      .returning();
    if (claimed.length > 0) await shop.jobs.enqueue(tx, printFileJob, { itemId });
  });
  return reply.code(202).header('retry-after', 1).send({ status: 'running' });
}
