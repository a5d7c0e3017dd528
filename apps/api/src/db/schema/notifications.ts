import { NOTIFICATION_TYPES } from '@printshop/contract';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, primaryId } from '../columns';
import { ownerId } from './users';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: ownerId(),
    /** Names the event, so that it is announced once however often it is reported. */
    eventKey: text().notNull().unique(),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    orderId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  { token: text().primaryKey(), userId: ownerId(), platform: text().notNull() },
  (table) => [index().on(table.userId)],
);
