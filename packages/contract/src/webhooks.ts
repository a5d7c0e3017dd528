import { defineRoutes, done } from './route';

export const webhookRoutes = defineRoutes({
  receiveStripeEvent: {
    method: 'POST',
    path: '/webhooks/stripe',
    access: 'public',
    summary: 'Takes an event from Stripe, signed in Stripe-Signature',
    rawBody: true,
    reply: done,
  },
  receiveEasyPostEvent: {
    method: 'POST',
    path: '/webhooks/easypost',
    access: 'public',
    summary: 'Takes a tracking event from EasyPost, signed in X-Hmac-Signature',
    rawBody: true,
    reply: done,
  },
});
