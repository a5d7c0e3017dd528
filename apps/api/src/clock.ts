/** The shop's time: cutoffs, quotes and holds. Sign-in tokens and rate limits keep real time. */
export interface Clock {
  now(): Date;
  /** Demo only. The clock runs on from the given moment; null returns to real time. */
  set(moment: Date | null): void;
}

export function createClock(): Clock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(moment) {
      offsetMs = moment ? moment.getTime() - Date.now() : 0;
    },
  };
}

export const addMinutes = (moment: Date, minutes: number): Date =>
  new Date(moment.getTime() + minutes * 60_000);
