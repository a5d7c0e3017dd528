import { z } from 'zod';
import { defineRoutes, done, id, listOf, moment, page, text } from './route';

export const NOTIFICATION_TYPES = [
  'production',
  'shipped',
  'pickup',
  'credit',
  'hold',
  'cancellation',
  'refund',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notification = z.object({
  id,
  type: z.enum(NOTIFICATION_TYPES),
  orderId: id.nullable(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: moment,
});
export type Notification = z.output<typeof notification>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'customer',
    summary: 'Lists notifications, newest first',
    input: z.object({ page }),
    reply: listOf(notification),
    reads: ['notifications'],
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    access: 'customer',
    summary: "Gives this device's push token to the signed-in customer",
    input: z.object({ token: text(1000, 'Send the token.'), platform: z.enum(['ios', 'android', 'web']) }),
    reply: done,
  },
});
