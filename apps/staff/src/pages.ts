import { IdCard, KeyRound, ListChecks, MessageSquareWarning } from 'lucide-react';
import { lazy } from 'react';
import type { Page } from './page';

/** Every page of the back office. Within a group, the menu keeps this order. */
export const pages: Page[] = [
  {
    path: '/',
    component: lazy(() => import('./floor/QueuePage')),
    menu: { group: 'Floor', label: 'Queue', icon: ListChecks, key: 'q' },
  },
  {
    path: '/problems',
    component: lazy(() => import('./problems/ProblemsPage')),
    menu: { group: 'Floor', label: 'Problem reports', icon: MessageSquareWarning },
  },
  {
    path: '/logins',
    component: lazy(() => import('./logins/StaffPage')),
    ownerOnly: true,
    menu: { group: 'Business', label: 'Staff', icon: IdCard },
  },
  {
    path: '/my-login',
    component: lazy(() => import('./logins/MyLoginPage')),
    menu: { group: 'Business', label: 'My login', icon: KeyRound },
  },
];
