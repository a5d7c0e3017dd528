import { z } from 'zod';
import { defineRoutes, done, moment } from './route';

export const systemRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 once the shop can take orders',
    reply: done,
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Describes every route',
    reply: z.looseObject({ openapi: z.string() }),
  },
  getFile: {
    method: 'GET',
    path: '/files/:folder/:name',
    access: 'public',
    summary: 'Opens a stored file, given its signature or the token of its owner or of staff',
    input: z.object({
      folder: z.string().regex(/^[\w-]{1,64}$/),
      name: z.string().regex(/^\w[\w.-]{0,99}$/),
      signature: z.string().max(100).optional(),
    }),
    reply: 'application/octet-stream',
  },
  setDemoClock: {
    method: 'PUT',
    path: '/demo/clock',
    access: 'operator',
    demoOnly: true,
    summary: "Sets the shop's clock, which runs on from there; null returns to real time",
    input: z.object({ now: z.iso.datetime({ offset: true }).nullable() }),
    reply: z.object({ now: moment }),
  },
});
