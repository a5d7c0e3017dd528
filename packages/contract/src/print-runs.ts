import { z } from 'zod';
import { byId, defineRoutes, done, id, listOf, moment, page } from './route';

export const MAX_ITEMS_AT_ONCE = 5000;
export const itemIds = z.array(id).min(1, 'Choose at least one item.').max(MAX_ITEMS_AT_ONCE);

export const RUN_CUTS = ['straight', 'tight'] as const;
export type RunCut = (typeof RUN_CUTS)[number];

export const RUN_STATUSES = ['running', 'done', 'failed'] as const;

export const runFile = z.object({
  name: z.string(),
  url: z.string(),
  previewUrl: z.string(),
  lengthIn: z.number(),
  bytes: z.int(),
  orderNumbers: z.array(z.string()),
});

export const printRun = z.object({
  id,
  number: z.int(),
  finishId: z.string(),
  finishName: z.string(),
  cut: z.enum(RUN_CUTS),
  status: z.enum(RUN_STATUSES),
  /** From 0 to 1. */
  progress: z.number(),
  problem: z.string().nullable(),
  filmWidthIn: z.number(),
  /** The film used by all of its files. */
  lengthIn: z.number(),
  orders: z.int(),
  /** Single transfers and customers' sheets. */
  pieces: z.int(),
  /** Its items that nobody has marked printed yet. */
  printingItemIds: z.array(id),
  /** Empty until it is done, and again once its files are purged. */
  files: z.array(runFile),
  createdAt: moment,
  /** When a hot folder took it. */
  fetchedAt: moment.nullable(),
});
export type PrintRun = z.output<typeof printRun>;

export const waitingFinish = z.object({
  finishId: z.string(),
  finishName: z.string(),
  itemIds: z.array(id),
  orders: z.int(),
  pieces: z.int(),
  /** The earliest promised date. */
  shipDate: z.iso.date(),
  thumbUrls: z.array(z.string().nullable()),
});
export type WaitingFinish = z.output<typeof waitingFinish>;

export const printRunRoutes = defineRoutes({
  listWaitingFinishes: {
    method: 'GET',
    path: '/staff/print-runs/waiting',
    access: 'operator',
    summary: 'Groups the queued transfers by finish, the most urgent first',
    reply: listOf(waitingFinish),
    reads: ['orders'],
  },
  createPrintRun: {
    method: 'POST',
    path: '/staff/print-runs',
    access: 'operator',
    summary: 'Moves queued items of one finish to printing, and starts nesting them on film',
    input: z.object({ itemIds, cut: z.enum(RUN_CUTS).default('straight') }),
    reply: printRun,
    changes: ['orders'],
  },
  listPrintRuns: {
    method: 'GET',
    path: '/staff/print-runs',
    access: 'operator',
    summary: 'Lists print runs, newest first',
    input: z.object({ page }),
    reply: listOf(printRun),
    reads: ['orders'],
  },
  getPrintRun: {
    method: 'GET',
    path: '/staff/print-runs/:id',
    access: 'operator',
    summary: 'Returns a print run, with its files once it is done',
    input: byId,
    reply: printRun,
    reads: ['orders'],
  },
  stopPrintRun: {
    method: 'POST',
    path: '/staff/print-runs/:id/stop',
    access: 'operator',
    summary: 'Stops a run that is still being made, and gives its items back to the queue',
    input: byId,
    reply: done,
    changes: ['orders'],
  },
  listUnfetchedRuns: {
    method: 'GET',
    path: '/printer/runs',
    access: 'printer',
    summary: 'Lists the finished runs that are still to be printed and that no hot folder has taken',
    reply: listOf(printRun),
  },
  claimPrintRun: {
    method: 'POST',
    path: '/printer/runs/:id/claim',
    access: 'printer',
    summary: 'Gives a run to one hot folder. The same `claimId` may ask again; any other gets 409',
    input: byId.extend({ claimId: id }),
    reply: done,
  },
  resendPrintRun: {
    method: 'POST',
    path: '/staff/print-runs/:id/resend',
    access: 'operator',
    summary: 'Offers a run to the hot folder again',
    input: byId,
    reply: done,
    changes: ['orders'],
  },
});
