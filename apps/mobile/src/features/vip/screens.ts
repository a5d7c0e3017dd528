import { lazy } from 'react';
import type { ScreenTable } from '../../data/navigation';

declare module '../../data/navigation' {
  interface Screens {
    /** The payment provider's page returns with `joined`. */
    Vip: { joined?: string } | undefined;
    Credit: undefined;
  }
}

export const vipScreens: ScreenTable = {
  Vip: {
    path: 'vip',
    title: 'VIP',
    needsSignIn: 'Sign in to join VIP or manage your membership.',
    component: lazy(() => import('./VipScreen')),
  },
  Credit: {
    path: 'credit',
    title: 'Credit',
    needsSignIn: 'Sign in to see your credit.',
    component: lazy(() => import('./CreditScreen')),
  },
};
