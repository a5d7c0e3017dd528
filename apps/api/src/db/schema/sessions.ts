import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, moment, primaryId } from '../columns';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    /** A customer's id or a staff member's, by the role. */
    subjectId: uuid().notNull(),
    role: text({ enum: ['customer', 'operator', 'owner'] }).notNull(),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    userAgent: text().notNull(),
    createdAt: createdAt(),
    refreshedAt: createdAt(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.subjectId)],
);
