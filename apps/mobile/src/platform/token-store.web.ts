import type { RefreshTokenStore } from '@printshop/client';

/** None: the refresh token is an HttpOnly cookie, out of any script's reach. */
export const tokenStore: RefreshTokenStore | undefined = undefined;
