import type { DeviceStorage } from './types';

export const storage: DeviceStorage = {
  read: (key) => localStorage.getItem(key) ?? undefined,
  write: (key, value) =>
    value === undefined ? localStorage.removeItem(key) : localStorage.setItem(key, value),
};
