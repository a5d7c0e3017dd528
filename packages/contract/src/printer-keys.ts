import { z } from 'zod';
import { byId, defineRoutes, done, id, listOf, moment, text } from './route';

export const printerKey = z.object({
  id,
  name: z.string(),
  createdAt: moment,
  /** To the minute. */
  lastSeenAt: moment.nullable(),
});
export type PrinterKey = z.output<typeof printerKey>;

export const printerKeyRoutes = defineRoutes({
  listPrinterKeys: {
    method: 'GET',
    path: '/staff/printer-keys',
    access: 'owner',
    summary: "Lists the keys of the printers' computers",
    reply: listOf(printerKey),
    reads: ['staff'],
  },
  addPrinterKey: {
    method: 'POST',
    path: '/staff/printer-keys',
    access: 'owner',
    summary: 'Makes a printer key. Only this reply holds its secret',
    input: z.object({ name: text(60, 'Name the computer that gets this key.') }),
    reply: printerKey.extend({ secret: z.string() }),
    changes: ['staff'],
  },
  revokePrinterKey: {
    method: 'DELETE',
    path: '/staff/printer-keys/:id',
    access: 'owner',
    summary: 'Revokes a printer key',
    input: byId,
    reply: done,
    changes: ['staff'],
  },
});
