import type { ReloadCode } from './types';

/** A browser never retries a module that failed to load. */
export const reloadCode: ReloadCode = () => location.reload();
