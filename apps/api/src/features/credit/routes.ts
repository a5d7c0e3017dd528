import { randomUUID } from 'node:crypto';
import { formatCents } from '@printshop/core';
import { eq } from 'drizzle-orm';
import { found } from '../../api-error';
import { users } from '../../db/schema/users';
import { type Handler, handle } from '../../http/handle';
import { notify } from '../notifications';
import { addCredit, listCredit, readBalance } from './ledger';

export const handlers: Handler[] = [
  handle('listCredit', ({ db }, { userId, input }) => listCredit(db, userId, input.page)),
  handle('grantCredit', (shop, { input: { id: userId, amountCents, reason } }) =>
    shop.db.transaction(async (tx) => {
      found((await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)))[0], 'customer');
      await addCredit(tx, { userId, label: 'storeCredit', amountCents, reason, createdAt: shop.clock.now() });
      const title = `You have ${formatCents(amountCents)} of new store credit`;
      if (amountCents > 0)
        await notify(shop, tx, { userId, eventKey: randomUUID(), type: 'credit', title, body: reason });
      return readBalance(tx, userId);
    }),
  ),
];
