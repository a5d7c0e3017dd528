import { z } from 'zod';
import { defineRoutes, listOf, moment } from './route';
import { finish, publicSettings } from './settings';

export const transferProduct = finish.extend({
  id: z.string(),
  /** The finish's id, which its by-size and sheet products share. */
  finishId: z.string(),
  /** The specialty finish's name; null for plain DTF and UV-DTF. */
  finish: z.string().nullable(),
  pricingMode: z.enum(['bySize', 'gangSheet']),
});
export type TransferProduct = z.output<typeof transferProduct>;

export const shopInfo = publicSettings.extend({ isDemo: z.boolean() });
export type ShopInfo = z.output<typeof shopInfo>;

export const shopRoutes = defineRoutes({
  getShop: {
    method: 'GET',
    path: '/shop',
    access: 'public',
    summary: "Returns the shop's name, address, fees, quantity breaks and VIP tiers",
    reply: shopInfo,
    reads: ['settings'],
  },
  getCutoff: {
    method: 'GET',
    path: '/shop/cutoff',
    access: 'public',
    summary: "Returns the shop's time, the next cutoff, and when an order paid before it ships",
    reply: z.object({
      now: moment,
      today: z.iso.date(),
      cutoffAt: moment,
      sameDay: z.boolean(),
      shipDate: z.iso.date(),
    }),
    reads: ['settings'],
  },
  listTransferProducts: {
    method: 'GET',
    path: '/transfer-products',
    access: 'public',
    summary: 'Lists every transfer product with its prices',
    reply: listOf(transferProduct),
    reads: ['settings'],
  },
});
