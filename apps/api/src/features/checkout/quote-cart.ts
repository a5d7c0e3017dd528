import type { Quote, QuoteRequest } from '@printshop/contract';
import { finishTotals, priceGoods, sum } from '@printshop/core';
import { invalidField } from '../../api-error';
import { addMinutes } from '../../clock';
import { only } from '../../db/database';
import type { Sale } from '../../db/sale';
import { quotes } from '../../db/schema/checkout';
import type { Shop } from '../../shop';
import { offerRates } from '../shipping';
import { readBasis } from './read-basis';

/** Calls the shipping and tax providers, so it never runs inside a transaction. */
export async function quoteCart(shop: Shop, userId: string, request: QuoteRequest): Promise<Quote> {
  const now = shop.clock.now();
  const basis = await readBasis(shop.db, now, userId, request);
  const { settings, lines, address } = basis;
  const shippingRates = address ? await offerRates(shop, settings, address, lines) : [];
  const rate = shippingRates.find(({ id }) => id === (request.shippingRateId ?? id)) ?? null;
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
  const { lineTaxCents, feesTaxCents } = await shop.tax.calculate({
    address: address ?? settings.address,
    lines: discounted.map(({ shown, discountCents, isClothing }) => ({
      amountCents: shown.totalCents - discountCents,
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
    leadDays: basis.leadDays,
    priority: isVip,
    cashbackPercent: isVip ? settings.cashbackPercent : 0,
  };

  const expiresAt = addMinutes(now, settings.quoteMinutes);
  const { quoteId } = only(
    await shop.db
      .insert(quotes)
      .values({ userId, request, sale, fingerprint: basis.fingerprint, expiresAt })
      .returning({ quoteId: quotes.id }),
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
    expiresAt: expiresAt.toISOString(),
  };
}
