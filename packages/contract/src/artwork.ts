import { z } from 'zod';
import { byId, defineRoutes, done, id, listOf, moment, page, text } from './route';

export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

export const artwork = z.object({
  id,
  name: z.string(),
  format: z.string(),
  originalUrl: z.string(),
  currentUrl: z.string(),
  /** At most 1,200 px on its longer side, for screens. */
  previewUrl: z.string(),
  thumbUrl: z.string(),
  widthPx: z.int(),
  heightPx: z.int(),
  dpi: z.int().nullable(),
  parentId: id.nullable(),
  createdAt: moment,
});
export type Artwork = z.output<typeof artwork>;

export const artworkName = z.object({ name: text(120, 'Give the artwork a name.') });

export const artworkRoutes = defineRoutes({
  uploadArtwork: {
    method: 'POST',
    path: '/artwork',
    access: 'customer',
    summary: 'Stores a picture. A repeat with the same uploadId returns the first result',
    upload: { maxFiles: 1, maxBytes: MAX_UPLOAD_BYTES },
    input: z.object({ uploadId: text(64).optional() }),
    reply: artwork,
    changes: ['artwork'],
  },
  listArtwork: {
    method: 'GET',
    path: '/artwork',
    access: 'customer',
    summary: 'Lists the library, newest first',
    input: z.object({ page }),
    reply: listOf(artwork),
    reads: ['artwork'],
  },
  getArtwork: {
    method: 'GET',
    path: '/artwork/:id',
    access: 'customer',
    summary: 'Returns one picture',
    input: byId,
    reply: artwork,
    reads: ['artwork'],
  },
  renameArtwork: {
    method: 'PATCH',
    path: '/artwork/:id',
    access: 'customer',
    summary: 'Renames a picture',
    input: artworkName.extend({ id }),
    reply: artwork,
    changes: ['artwork', 'cart'],
  },
  deleteArtwork: {
    method: 'DELETE',
    path: '/artwork/:id',
    access: 'customer',
    summary: 'Deletes a picture. Its files stay only while an unfinished order needs them',
    input: byId,
    reply: done,
    changes: ['artwork', 'cart'],
  },
});
