import type { QueryOptions } from '@printshop/client';

/** For what customers, other staff and the printer change while a page is open. */
export const LIVE: QueryOptions = { pollingInterval: 4000, refetchOnMountOrArgChange: true };
/** For pages that show a run's progress. */
export const WATCHING: QueryOptions = { ...LIVE, pollingInterval: 1500 };
