import type { PostalAddress } from '@printshop/contract';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, moment, primaryId } from '../columns';
import { wordsOf } from '../search-words';

/** What staff search a customer by. */
export const userWords = (user: Record<'name' | 'businessName' | 'email', SQLWrapper>): SQL =>
  wordsOf(user.name, user.businessName, user.email);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text().notNull(),
    businessName: text(),
    phone: text(),
    analyticsOptOut: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (user) => [index('users_by_words').using('gin', userWords(user))],
);

/** The owner of a row that goes when the account does. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const passwordResets = pgTable('password_resets', {
  tokenHash: text().primaryKey(),
  userId: ownerId(),
  expiresAt: moment().notNull(),
});

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: ownerId(),
    postal: jsonb().$type<PostalAddress>().notNull(),
    isDefault: boolean().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId)],
);
