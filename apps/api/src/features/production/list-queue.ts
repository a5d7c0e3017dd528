import { PAGE_SIZE, type Reply } from '@printshop/contract';
import { desc, eq, inArray } from 'drizzle-orm';
import { orders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import type { Shop } from '../../shop';
import { withItems } from '../orders';

export async function listQueue({ db, signer }: Shop, page: number): Promise<Reply<'listQueue'>> {
  const unfinished = inArray(orders.status, ['paid', 'inProduction', 'readyForPickup']);
  const rows = await db
    .select({ order: orders, name: users.name, businessName: users.businessName })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.userId))
    .where(unfinished)
    .orderBy(orders.shipDate, desc(orders.priority), orders.createdAt)
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
  const listed = await withItems(
    db,
    signer,
    rows.map((row) => row.order),
  );
  return {
    items: listed.map((order, index) => ({
      ...order,
      customerName: rows[index]?.businessName ?? rows[index]?.name ?? 'Deleted account',
    })),
    total: await db.$count(orders, unfinished),
  };
}
