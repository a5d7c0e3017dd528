import { type Handler, handle } from '../../http/handle';
import { work } from '../../jobs/work';
import { listQueue } from './list-queue';
import { makePrintFile, printFileJob, sendPrintFile } from './print-file';
import { transitionItems } from './transition-items';

export const handlers: Handler[] = [
  handle('listQueue', (shop, { input }) => listQueue(shop, input.page)),
  handle('transitionItems', async (shop, { input }) => {
    const items = await transitionItems(shop, input);
    return { items, total: items.length };
  }),
  handle('getPrintFile', (shop, { input, reply }) => sendPrintFile(shop, input.id, reply)),
];

export const workers = [work(printFileJob, makePrintFile)];
