const day = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const date = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', year: 'numeric' });
const time = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** A YYYY-MM-DD of the shop's calendar, which is the same day wherever the phone is. */
export const formatShopDay = (isoDate: string): string => day.format(new Date(`${isoDate}T12:00:00Z`));

export const formatDate = (moment: string): string => date.format(new Date(moment));
export const formatMoment = (moment: string): string => time.format(new Date(moment));

/** "17:30" as "5:30 PM". */
export function formatClock(hoursAndMinutes: string): string {
  const [hours = 0, minutes = 0] = hoursAndMinutes.split(':').map(Number);
  return `${hours % 12 || 12}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''} ${hours < 12 ? 'AM' : 'PM'}`;
}

export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
