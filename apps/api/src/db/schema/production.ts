import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt } from '../columns';
import { orderItems } from './orders';

export const printFiles = pgTable('print_files', {
  itemId: uuid()
    .primaryKey()
    .references(() => orderItems.id),
  /** Null while it is being made. */
  fileKey: text(),
  requestedAt: createdAt(),
});
