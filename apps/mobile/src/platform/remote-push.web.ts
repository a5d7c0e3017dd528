import type { LoadRemotePush } from './types';

/** A browser always polls. */
export const loadRemotePush: LoadRemotePush = async () => undefined;
