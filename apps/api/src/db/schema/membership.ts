import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { ownerId } from './users';

export const memberships = pgTable('memberships', {
  userId: ownerId().primaryKey(),
  status: text({ enum: ['active', 'lapsed'] }).notNull(),
  tierId: text().notNull(),
  /** Null for a membership that the shop gave, which is not billed and does not run out. */
  subscriptionId: text(),
  periodEndsAt: moment(),
  /** Canceled, and good until the period ends. */
  isEnding: boolean().notNull().default(false),
  /** When the provider was asked, so that a slow old answer never replaces a newer one. */
  askedAt: moment(),
});
