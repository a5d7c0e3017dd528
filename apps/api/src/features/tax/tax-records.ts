import { and, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database';
import type { Sale } from '../../db/sale';
import { refunds } from '../../db/schema/refunds';
import { taxRecords, taxReversals } from '../../db/schema/tax';
import { defineJob } from '../../jobs/define-job';
import type { Shop } from '../../shop';
import { raiseAlert } from '../payments';

export const reportTaxJob = defineJob<{ orderId: string }>('report-tax');

/** Has the tax provider told of an order's sale and refunds, where it keeps books. */
export async function reportTaxLater({ tax, jobs }: Shop, tx: Tx, orderId: string): Promise<void> {
  if (tax.books) await jobs.enqueue(tx, reportTaxJob, { orderId });
}

export async function recordTax(
  shop: Shop,
  tx: Tx,
  orderId: string,
  sale: Sale,
  soldAt: Date,
): Promise<void> {
  await tx.insert(taxRecords).values({ orderId, ...sale.taxBasis, taxCents: sale.totals.taxCents, soldAt });
  await reportTaxLater(shop, tx, orderId);
}

const unreportedRefunds = (db: Db, orderId: string | typeof taxRecords.orderId) =>
  db
    .select({ id: refunds.id, valueCents: refunds.valueCents })
    .from(refunds)
    .leftJoin(taxReversals, eq(taxReversals.refundId, refunds.id))
    .where(and(eq(refunds.orderId, orderId), isNull(taxReversals.refundId)));

export async function reportTax({ db, tax }: Shop, { orderId }: { orderId: string }): Promise<void> {
  const [record] = await db.select().from(taxRecords).where(eq(taxRecords.orderId, orderId));
  if (!tax.books || !record?.calculationId) return;
  const transactionId = record.transactionId ?? (await tax.books.record(record.calculationId, orderId));
  await db.update(taxRecords).set({ transactionId }).where(eq(taxRecords.orderId, orderId));
  for (const { id, valueCents } of await unreportedRefunds(db, orderId)) {
    if (valueCents > 0) await tax.books.reverse(transactionId, valueCents, id);
    await db.insert(taxReversals).values({ refundId: id }).onConflictDoNothing();
  }
}

/** Tries again where the job gave up, and tells the owner of what still fails. */
export async function sweepTaxRecords(shop: Shop): Promise<void> {
  const { db } = shop;
  const behind = await db
    .select()
    .from(taxRecords)
    .where(
      and(
        isNotNull(taxRecords.calculationId),
        lt(taxRecords.soldAt, sql`now() - interval '1 hour'`),
        or(isNull(taxRecords.transactionId), sql`exists ${unreportedRefunds(db, taxRecords.orderId)}`),
      ),
    );
  for (const { orderId, taxCents } of behind)
    await reportTax(shop, { orderId }).catch((error: Error) =>
      raiseAlert(db, {
        eventKey: `tax ${orderId}`,
        kind: 'taxNotRecorded',
        orderId,
        amountCents: taxCents,
        message: `This order's tax is not up to date at the tax provider. It is tried again every hour. ${error.message}`,
      }),
    );
}
