import { publicSettings } from '@printshop/contract';
import { shipPromise, shopDate, shopMoment } from '@printshop/core/calendar';
import { type Handler, handle } from '../../http/handle';
import { readSettings } from './read-settings';
import { saveSettings } from './save-settings';

export const handlers: Handler[] = [
  handle('getShop', async ({ db, config }) => ({
    ...publicSettings.parse(await readSettings(db)),
    isDemo: config.kind === 'demo',
  })),
  handle('getSettings', async ({ db }) => {
    const { transferProducts: _derived, ...settings } = await readSettings(db);
    return settings;
  }),
  handle('saveSettings', ({ db }, { input }) => saveSettings(db, input)),
  handle('getCutoff', async ({ db, clock }) => {
    const { calendar } = await readSettings(db);
    const now = clock.now();
    const promise = shipPromise(calendar, now, 0);
    const cutoffAt = shopMoment(calendar, promise.shipDate, calendar.cutoff).toISOString();
    return { now: now.toISOString(), today: shopDate(calendar, now), cutoffAt, ...promise };
  }),
  handle('listTransferProducts', async ({ db }) => {
    const { transferProducts } = await readSettings(db);
    return { items: transferProducts, total: transferProducts.length };
  }),
];
