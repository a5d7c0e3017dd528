import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/** Days of the shop's calendar, both ends included. */
export interface Period {
  from: string;
  to: string;
  timeZone: string;
}

export const dayOf = (moment: SQLWrapper, { timeZone }: Period): SQL =>
  sql`(${moment} at time zone ${timeZone})::date`;

export const isWithin = (moment: SQLWrapper, { from, to, timeZone }: Period): SQL =>
  sql`(${moment} >= ${from}::date::timestamp at time zone ${timeZone} and ${moment} < (${to}::date + 1)::timestamp at time zone ${timeZone})`;
