import { lazy } from 'react';
import type { ScreenTable } from '../../data/navigation';

declare module '../../data/navigation' {
  interface Screens {
    Payment: { orderId: string };
    Confirmation: { orderId: string };
  }
}

export const paymentScreens: ScreenTable = {
  Payment: {
    path: 'pay/:orderId',
    title: 'Payment',
    needsSignIn: 'Sign in to finish paying.',
    component: lazy(() => import('./PaymentScreen')),
  },
  Confirmation: {
    path: 'thanks/:orderId',
    title: 'Order placed',
    needsSignIn: 'Sign in to see your order.',
    component: lazy(() => import('./ConfirmationScreen')),
  },
};
