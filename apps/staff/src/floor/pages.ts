import { ListChecks } from 'lucide-react';
import type { Page } from '../page';
import QueuePage from './QueuePage';

/** Pages for all staff. */
export const floorPages: Page[] = [
  { path: '/', component: QueuePage, menu: { label: 'Queue', icon: ListChecks } },
];
