import type { RefreshTokenStore } from '@printshop/client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'printshop.session';

export const tokenStore: RefreshTokenStore | undefined = {
  async read() {
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : undefined;
  },
  async write(token) {
    if (token === undefined) await resetGenericPassword({ service });
    else
      await setGenericPassword('refresh', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
  },
};
