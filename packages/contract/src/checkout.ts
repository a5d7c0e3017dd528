import { FULFILLMENTS } from '@printshop/core';
import { z } from 'zod';
import { cents, defineRoutes, id, moment, text } from './route';

export const totals = z.object({
  subtotalCents: cents,
  discountCents: cents,
  handlingCents: cents,
  shippingCents: cents,
  creditAppliedCents: cents,
  taxCents: cents,
  totalCents: cents,
});

export const shippingRate = z.object({
  id: z.string(),
  name: z.string(),
  priceCents: cents,
  deliveryDays: z.int().nullable(),
});
export type ShippingRate = z.output<typeof shippingRate>;

export const quoteRequest = z.object({
  fulfillment: z.enum(FULFILLMENTS),
  addressId: id.nullish(),
  shippingRateId: text(100).nullish(),
  useCredit: z.boolean().default(true),
  poNumber: text(40).nullish(),
  /** Ships with `senderName` as the sender, and with no prices or shop branding. Pickup ignores it. */
  blind: z.boolean().default(false),
  senderName: text(60).nullish(),
});
export type QuoteRequest = z.output<typeof quoteRequest>;

export const tradeTerms = z.object({
  poNumber: z.string().nullable(),
  blind: z.boolean(),
  senderName: z.string().nullable(),
});
export type TradeTerms = z.output<typeof tradeTerms>;

export const quote = totals.extend({
  ...tradeTerms.shape,
  quoteId: id,
  shippingRates: z.array(shippingRate),
  shippingRateId: z.string().nullable(),
  sameDay: z.boolean(),
  shipDate: z.iso.date(),
  expiresAt: moment,
});
export type Quote = z.output<typeof quote>;

export const checkoutStatus = z.object({
  orderId: id,
  status: z.enum(['pending', 'declined', 'paid', 'closed']),
  message: z.string().optional(),
  totalCents: cents,
});
export type CheckoutStatus = z.output<typeof checkoutStatus>;

export const payment = z.object({
  id: z.string(),
  orderId: id,
  provider: z.enum(['local']),
  amountCents: cents,
});
export type Payment = z.output<typeof payment>;

export const CARD_TOKENS = ['tok_approved', 'tok_declined', 'tok_slow'] as const;
export type CardToken = (typeof CARD_TOKENS)[number];

/** The local provider's cards. The app turns a number into its token, so no number reaches the API. */
export const TEST_CARDS: readonly { number: string; token: CardToken; outcome: string }[] = [
  { number: '4242 4242 4242 4242', token: 'tok_approved', outcome: 'Approved' },
  { number: '4000 0000 0000 0002', token: 'tok_declined', outcome: 'Declined' },
  { number: '4000 0000 0000 0077', token: 'tok_slow', outcome: 'Approved slowly' },
];

const byOrderId = z.object({ orderId: id });

export const checkoutRoutes = defineRoutes({
  quoteCart: {
    method: 'POST',
    path: '/cart/quote',
    access: 'customer',
    summary: 'Prices the cart with shipping, tax and credit, at the cheapest rate unless one is named',
    input: quoteRequest,
    reply: quote,
    reads: ['cart', 'addresses', 'me'],
  },
  beginCheckout: {
    method: 'POST',
    path: '/checkouts',
    access: 'customer',
    summary: 'Freezes a quote and holds its stock and credit. A repeat returns the same checkout',
    input: z.object({ quoteId: id }),
    reply: checkoutStatus,
  },
  createPayment: {
    method: 'POST',
    path: '/checkouts/:orderId/payment',
    access: 'customer',
    summary: "Returns the checkout's one payment, making it on the first call",
    input: byOrderId,
    reply: payment,
  },
  confirmPayment: {
    method: 'POST',
    path: '/checkouts/:orderId/confirm',
    access: 'customer',
    demoOnly: true,
    summary: 'Pays with a test card of the local provider',
    input: byOrderId.extend({ cardToken: z.enum(CARD_TOKENS) }),
    reply: checkoutStatus,
  },
  getCheckout: {
    method: 'GET',
    path: '/checkouts/:orderId',
    access: 'customer',
    summary: 'Asks how the payment stands, and makes the order once it has succeeded',
    input: byOrderId,
    reply: checkoutStatus,
  },
});
