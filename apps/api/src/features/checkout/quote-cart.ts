import type { Quote, QuoteRequest } from '@printshop/contract';
import { finishTotals, priceGoods, sum } from '@printshop/core';
import { ApiError, invalidField } from '../../api-error';
import { addMinutes } from '../../clock';
import { only } from '../../db/database';
import { placeholders, prepared } from '../../db/prepared';
import type { Sale } from '../../db/sale';
import { quotes } from '../../db/schema/checkout';
import { ProviderError } from '../../providers/provider-error';
import type { Tax, TaxRequest } from '../../providers/tax/tax-provider';
import type { Shop } from '../../shop';
import { offerRates } from '../shipping';
import { readBasis } from './read-basis';

const insertQuote = prepared((db) =>
  db
    .insert(quotes)
    .values(placeholders('userId', 'request', 'sale', 'fingerprint', 'expiresAt'))
    .returning({ quoteId: quotes.id }),
);

const calculateTax = ({ tax, log }: Shop, request: TaxRequest): Promise<Tax> =>
  tax.calculate(request).catch((err: unknown) => {
    if (!(err instanceof ProviderError)) throw err;
    log.warn({ err }, 'Tax could not be worked out');
    throw new ApiError('unavailable', "Sales tax can't be worked out right now. Try again in a minute.");
  });

/** Calls the shipping and tax providers, so it never runs inside a transaction. */
export async function quoteCart(shop: Shop, userId: string, request: QuoteRequest): Promise<Quote> {
  const now = shop.clock.now();
  const basis = await readBasis(shop.db, now, userId, request);
  const { settings, lines, address, certificate } = basis;
  const shippingRates = address ? await offerRates(shop, settings, address, lines) : [];
  const rate =
    shippingRates.find(({ id }) => id === (request.shippingRateId ?? id)) ??
    (request.orCheapest ? shippingRates[0] : undefined) ??
    null;
  if (address && !rate)
    throw invalidField('shippingRateId', 'That shipping rate is not offered for this cart. Choose another.');

  const shippingCents = rate?.priceCents ?? 0;
  const goods = priceGoods(
    lines.map((line) => line.shown.totalCents),
    basis.vipPercent,
    settings.handling,
  );
  const discounted = lines.map((line, index) => ({
    ...line,
    discountCents: goods.lineDiscountCents[index] ?? 0,
  }));
  const taxedAt = address ?? settings.address;
  const { lineTaxCents, feesTaxCents, calculationId } = await calculateTax(shop, {
    address: taxedAt,
    isExempt: certificate !== null,
    lines: discounted.map(({ shown, discountCents, isClothing }) => ({
      amountCents: shown.totalCents - discountCents,
      quantity: shown.quantity,
      isClothing,
    })),
    feesCents: shippingCents + goods.handlingCents,
    table: settings.taxTable,
  });
  const senderName = (address && request.blind && request.senderName) || null;
  const isVip = basis.vipPercent !== null;
  const sale: Sale = {
    lines: discounted.map((line, index) => ({ ...line, taxCents: lineTaxCents[index] ?? 0 })),
    totals: finishTotals(goods, shippingCents, sum(lineTaxCents) + feesTaxCents, basis.creditCents),
    fulfillment: request.fulfillment,
    addressId: (address && request.addressId) ?? null,
    address,
    rate,
    poNumber: request.poNumber || null,
    blind: senderName !== null,
    senderName,
    feesTaxCents,
    taxBasis: { state: taxedAt.state, zip: taxedAt.zip.slice(0, 5), certificate, calculationId },
    leadDays: basis.leadDays,
    quotedShipDate: basis.promise.shipDate,
    priority: isVip,
    cashbackPercent: isVip ? settings.cashbackPercent : 0,
  };

  const expiresAt = addMinutes(now, settings.quoteMinutes);
  const { quoteId } = only(
    await insertQuote(shop.db, { userId, request, sale, fingerprint: basis.fingerprint, expiresAt }),
  );
  return {
    quoteId,
    ...sale.totals,
    ...basis.promise,
    shippingRates,
    shippingRateId: rate?.id ?? null,
    poNumber: sale.poNumber,
    blind: sale.blind,
    senderName,
    isTaxExempt: certificate !== null,
    expiresAt: expiresAt.toISOString(),
    expiresInSeconds: settings.quoteMinutes * 60,
  };
}
