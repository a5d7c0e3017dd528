import { type Handler, handle, OK } from '../../http/handle';
import { listAttention, resolveAttention } from './attention';
import { giveMembership, listCustomers, readCustomer } from './customers';

export const handlers: Handler[] = [
  handle('listCustomers', ({ db }, { input }) => listCustomers(db, input)),
  handle('getCustomer', ({ db }, { input }) => readCustomer(db, input.id)),
  handle('giveMembership', (shop, { input }) => giveMembership(shop, input).then(() => OK)),
  handle('listAttention', async (shop) => {
    const items = await listAttention(shop);
    return { items, total: items.length };
  }),
  handle('resolveAttention', (shop, { input }) => resolveAttention(shop, input).then(() => OK)),
];
