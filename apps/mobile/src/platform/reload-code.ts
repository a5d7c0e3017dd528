import type { ReloadCode } from './types';

/** A phone's screens are all in its bundle. */
export const reloadCode: ReloadCode = () => undefined;
