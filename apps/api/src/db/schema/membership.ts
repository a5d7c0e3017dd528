import { pgTable, text } from 'drizzle-orm/pg-core';
import { ownerId } from './users';

export const memberships = pgTable('memberships', {
  userId: ownerId().primaryKey(),
  status: text({ enum: ['active', 'lapsed'] }).notNull(),
  tierId: text().notNull(),
});
