import { PAGE_SIZE, type ParsedInput, type Reply } from '@printshop/contract';
import { and, desc, eq, exists, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { orderItems, orders } from '../../db/schema/orders';
import type { Shop } from '../../shop';
import { withItems } from './read-orders';

const MAX_WORDS = 8;

function mentions(db: Db, word: string): SQL | undefined {
  const isIn = (...texts: SQLWrapper[]): SQL =>
    sql`strpos(lower(concat_ws(' ', ${sql.join(texts, sql`, `)})), lower(${word})) > 0`;
  const shown = (field: string): SQL => sql`${orderItems.line}->'shown'->>${field}::text`;
  const inAnItem = db
    .select({ id: orderItems.id })
    .from(orderItems)
    .where(
      and(
        eq(orderItems.orderId, orders.id),
        isIn(shown('title'), shown('detail'), shown('sku'), orderItems.trackingNumber),
      ),
    );
  return or(isIn(orders.number, orders.poNumber, sql`${orders.address}->>'name'`), exists(inAnItem));
}

export async function listOrders(
  { db, signer }: Shop,
  userId: string,
  { page, status, q = '' }: ParsedInput<'listOrders'>,
): Promise<Reply<'listOrders'>> {
  const words = q.match(/[^\s#]+/g)?.slice(0, MAX_WORDS) ?? [];
  const wanted = and(
    eq(orders.userId, userId),
    status && eq(orders.status, status),
    ...words.map((word) => mentions(db, word)),
  );
  const rows = await db
    .select()
    .from(orders)
    .where(wanted)
    .orderBy(desc(orders.createdAt), desc(orders.number))
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
  const total = page === 1 && rows.length < PAGE_SIZE ? rows.length : await db.$count(orders, wanted);
  return { items: await withItems(db, signer, rows), total };
}
