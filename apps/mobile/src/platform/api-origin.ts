import { apiUrl } from '../../app.json';
import { storage } from './storage';

const KEY = 'api-origin';

export const apiOrigin = (): string => storage.read(KEY) ?? apiUrl;

/** A store build has an HTTPS address and keeps it, so nobody can be talked into signing in elsewhere. */
export const setApiOrigin: ((origin: string) => void) | undefined = apiUrl.startsWith('https:')
  ? undefined
  : (origin) => storage.write(KEY, origin);
