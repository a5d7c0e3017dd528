import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt, moment, primaryId } from '../columns';

/** A row's pixels never change: an edit makes a new row, so an order that names one has frozen it. */
export const artworks = pgTable(
  'artworks',
  {
    id: primaryId(),
    /** No foreign key: what an unfinished order needs outlives its owner's account. */
    userId: uuid().notNull(),
    uploadId: text(),
    parentId: uuid(),
    name: text().notNull(),
    format: text().notNull(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    dpi: integer(),
    originalKey: text().notNull(),
    currentKey: text().notNull(),
    previewKey: text().notNull(),
    thumbKey: text().notNull(),
    createdAt: createdAt(),
    deletedAt: moment(),
  },
  (table) => [index().on(table.userId, table.createdAt), unique().on(table.userId, table.uploadId)],
);
