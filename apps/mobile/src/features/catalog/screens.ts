import { lazy } from 'react';
import type { ScreenTable } from '../../data/navigation';

export const catalogScreens: ScreenTable = {
  Shop: { path: 'shop', title: 'Shop', component: lazy(() => import('./ShopScreen')) },
};
