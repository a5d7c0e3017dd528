import { lazy } from 'react';
import type { ScreenTable } from '../../data/navigation';

declare module '../../data/navigation' {
  interface Screens {
    Account: undefined;
  }
}

export const accountScreens: ScreenTable = {
  Account: {
    path: 'account',
    title: 'Account',
    needsSignIn: 'Sign in to manage your account.',
    component: lazy(() => import('./AccountScreen')),
  },
};
