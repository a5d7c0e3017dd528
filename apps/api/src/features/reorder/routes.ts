import { type Handler, handle } from '../../http/handle';
import { reorder } from './reorder';

export const handlers: Handler[] = [
  handle('reorder', (shop, { userId, input }) => reorder(shop, userId, input)),
];
