import { WHOLE_PICTURE } from '@printshop/core';
import { found } from '../../api-error';
import { type Handler, handle, OK } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import { readArtworks, toArtwork } from '../artwork';
import { countAttempt, type Limit } from '../rate-limits';
import { arrangeHandler } from './arrange-sheets';
import { outlinesOf } from './outline-of';
import { proofUrl } from './picture-sheet';
import { planFill, planSheets } from './plan-sheets';
import { purgeSheets } from './purge-sheets';
import { saveSheet, unlistSheet } from './save-sheet';
import { getSheet, listSheets, toSavedSheet } from './show-sheets';

/** Each of these takes a turn in the pool. */
const SHEET_WORK: Limit = { name: 'sheet-work', max: 400, perMinutes: 5 };

export const handlers: Handler[] = [
  arrangeHandler,
  handle('listSheetDesigns', async (shop, { userId, input }) => {
    const artworks = await readArtworks(shop.db, userId, input.artworkIds);
    const outlineOf = input.traced ? await outlinesOf(shop, [...artworks.keys()]) : () => WHOLE_PICTURE;
    const items = [...artworks.values()].map((row) => ({
      ...toArtwork(shop.signer, row),
      outline: outlineOf(row.id),
    }));
    return { items, total: items.length };
  }),
  handle('planGangSheets', async (shop, { userId, input }) => {
    await countAttempt(shop, SHEET_WORK, userId);
    return planSheets(shop, userId, input);
  }),
  handle('fillGangSheet', async (shop, { userId, input }) => {
    await countAttempt(shop, SHEET_WORK, userId);
    return { placements: await planFill(shop, userId, input) };
  }),
  handle('saveGangSheet', async (shop, { userId, input }) => {
    await countAttempt(shop, SHEET_WORK, userId);
    return toSavedSheet(shop.signer, await saveSheet(shop, userId, input));
  }),
  handle('listGangSheets', (shop, { userId, input }) => listSheets(shop, userId, input.page)),
  handle('getGangSheet', (shop, { userId, input }) => getSheet(shop, userId, input.id)),
  handle('deleteGangSheet', async ({ db, clock }, { userId, input }) => {
    found(await unlistSheet(db, clock.now(), userId, input.id), 'sheet');
    return OK;
  }),
  handle('makeSheetProof', async (shop, { userId, input }) => ({
    url: await proofUrl(shop, userId, input.id),
  })),
];

export const workers = [work(defineJob('purge-sheets', { cron: '37 * * * *' }), purgeSheets)];
