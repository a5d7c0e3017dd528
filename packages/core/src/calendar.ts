// A separate entry point: time zones are worked out on the server, and the phone is sent the results.
import { Temporal } from 'temporal-polyfill';

export interface ShopCalendar {
  timeZone: string;
  /** HH:MM. Payment at exactly this time is late. */
  cutoff: string;
  /** YYYY-MM-DD, besides weekends and holidays. */
  closedDates: readonly string[];
}

export interface ShipPromise {
  sameDay: boolean;
  shipDate: string;
}

const FIXED_HOLIDAYS = ['1-1', '7-4', '12-25'];
const [MONDAY, THURSDAY, FRIDAY] = [1, 4, 5];

function isHoliday(date: Temporal.PlainDate): boolean {
  const isFixed = (day: Temporal.PlainDate): boolean => FIXED_HOLIDAYS.includes(`${day.month}-${day.day}`);
  const { month, day, dayOfWeek } = date;
  if (isFixed(date)) return true;
  // A Saturday holiday is observed on Friday, and a Sunday one on Monday.
  if (dayOfWeek === FRIDAY) return isFixed(date.add({ days: 1 }));
  if (dayOfWeek === THURSDAY) return month === 11 && day >= 22 && day <= 28;
  if (dayOfWeek !== MONDAY) return false;
  return isFixed(date.subtract({ days: 1 })) || (month === 5 && day >= 25) || (month === 9 && day <= 7);
}

const isBusinessDay = (calendar: ShopCalendar, date: Temporal.PlainDate): boolean =>
  date.dayOfWeek <= FRIDAY && !isHoliday(date) && !calendar.closedDates.includes(date.toString());

function addBusinessDays(calendar: ShopCalendar, from: Temporal.PlainDate, days: number): Temporal.PlainDate {
  let date = from;
  for (let left = days; left > 0; ) {
    date = date.add({ days: 1 });
    if (isBusinessDay(calendar, date)) left -= 1;
  }
  return date;
}

const inShopZone = (calendar: ShopCalendar, moment: Date): Temporal.ZonedDateTime =>
  Temporal.Instant.fromEpochMilliseconds(moment.getTime()).toZonedDateTimeISO(calendar.timeZone);

/** YYYY-MM-DD on the shop's wall calendar. */
export const shopDate = (calendar: ShopCalendar, moment: Date): string =>
  inShopZone(calendar, moment).toPlainDate().toString();

/** The moment at which the shop's wall clock shows `time` (HH:MM) on `date`. */
export const shopMoment = (calendar: ShopCalendar, date: string, time: string): Date =>
  new Date(
    Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(calendar.timeZone).epochMilliseconds,
  );

export function shipPromise(calendar: ShopCalendar, paidAt: Date, leadDays: number): ShipPromise {
  const local = inShopZone(calendar, paidAt);
  const today = local.toPlainDate();
  const inTime =
    isBusinessDay(calendar, today) && Temporal.PlainTime.compare(local.toPlainTime(), calendar.cutoff) < 0;
  return {
    sameDay: inTime && leadDays === 0,
    shipDate: addBusinessDays(calendar, today, leadDays + (inTime ? 0 : 1)).toString(),
  };
}
