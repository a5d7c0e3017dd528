import { pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt } from '../columns';

/** Providers repeat their events, and each is acted on once. */
export const webhookEvents = pgTable('webhook_events', { id: text().primaryKey(), receivedAt: createdAt() });
