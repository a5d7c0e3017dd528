import { STAFF_ROLES } from '@printshop/contract';
import { pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../columns';

export const staff = pgTable('staff', {
  id: primaryId(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  name: text().notNull(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  createdAt: createdAt(),
});
