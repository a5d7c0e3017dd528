import type { CheckoutStatus } from '@printshop/contract';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError, found } from '../../api-error';
import { addMinutes } from '../../clock';
import { only, type Tx } from '../../db/database';
import { placeholders, prepared } from '../../db/prepared';
import { checkouts, quotes } from '../../db/schema/checkout';
import type { Shop } from '../../shop';
import { lockCart } from '../cart';
import { holdStock } from '../catalog';
import { holdCredit } from '../credit';
import { closeOrRefuse } from './close-checkout';
import { quoteCart } from './quote-cart';
import { fingerprintOf, readBasis } from './read-basis';
import { type Checkout, readCheckout, readOpenCheckout } from './read-checkout';
import { settleCheckout } from './settle-checkout';

type QuoteRow = typeof quotes.$inferSelect;
type Outcome =
  | { begun: Checkout }
  | { inTheWay: Checkout }
  | { outdated: QuoteRow; code: 'quote_expired' | 'quote_changed' };

const theQuote = eq(quotes.id, sql.placeholder('quoteId'));
const selectQuote = prepared((db) =>
  db
    .select()
    .from(quotes)
    .where(and(theQuote, eq(quotes.userId, sql.placeholder('userId')))),
);
const linkQuote = prepared((db) =>
  db
    .update(quotes)
    .set({ checkoutId: sql`${sql.placeholder('checkoutId')}` })
    .where(theQuote),
);
const insertCheckout = prepared((db) =>
  db
    .insert(checkouts)
    .values({ status: 'open', ...placeholders('userId', 'sale', 'fingerprint', 'cartVersion', 'expiresAt') })
    .returning(),
);

async function tryToBegin(tx: Tx, now: Date, userId: string, quoteId: string): Promise<Outcome> {
  const cartVersion = await lockCart(tx, userId);
  const [row] = await selectQuote(tx, { quoteId, userId });
  const quote = found(row, 'quote');
  const earlier = quote.checkoutId ? await readCheckout(tx, userId, quote.checkoutId) : undefined;
  if (earlier?.status === 'paid') return { begun: earlier };

  if (quote.expiresAt <= now) return { outdated: quote, code: 'quote_expired' };
  const basis = await readBasis(tx, now, userId, quote.request);
  if (basis.fingerprint !== quote.fingerprint) return { outdated: quote, code: 'quote_changed' };

  const { sale } = quote;
  // Each quote has a tax calculation of its own, which does not make it another sale.
  const fingerprint = fingerprintOf([quote.fingerprint, cartVersion, { ...sale, taxBasis: null }]);
  let checkout = await readOpenCheckout(tx, userId);
  if (checkout && (checkout.fingerprint !== fingerprint || checkout.expiresAt <= now))
    return { inTheWay: checkout };
  if (!checkout) {
    await holdStock(
      tx,
      sale.lines.map((line) => line.shown),
    );
    await holdCredit(tx, userId, sale.totals.creditAppliedCents);
    const expiresAt = addMinutes(now, basis.settings.holdMinutes);
    checkout = only(await insertCheckout(tx, { userId, sale, fingerprint, cartVersion, expiresAt }));
  }
  await linkQuote(tx, { quoteId, checkoutId: checkout.id });
  return { begun: checkout };
}

const OUTDATED = {
  quote_expired: 'That quote has expired. Check the new one.',
  quote_changed: 'Your total or ship date has changed. Check it before paying.',
};

/** The quote is what makes this safe to repeat: it leads to one checkout, whatever key the caller sends. */
export async function beginCheckout(shop: Shop, userId: string, quoteId: string): Promise<CheckoutStatus> {
  const outcome = await shop.db.transaction((tx) => tryToBegin(tx, shop.clock.now(), userId, quoteId));
  if ('begun' in outcome) return settleCheckout(shop, outcome.begun);
  if ('outdated' in outcome) {
    const quote = await quoteCart(shop, userId, { ...outcome.outdated.request, orCheapest: true });
    throw new ApiError(outcome.code, OUTDATED[outcome.code], { quote });
  }
  await closeOrRefuse(shop, outcome.inTheWay);
  return beginCheckout(shop, userId, quoteId);
}
