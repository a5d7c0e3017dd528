import { STAFF_ROLES } from '@printshop/contract';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, moment, primaryId } from '../columns';

export const staff = pgTable('staff', {
  id: primaryId(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  name: text().notNull(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  totpSecret: text(),
  /** The 30-second step of the last code used. Zero until the authenticator app is set up. */
  totpStep: integer().notNull().default(0),
  createdAt: createdAt(),
  removedAt: moment(),
});
