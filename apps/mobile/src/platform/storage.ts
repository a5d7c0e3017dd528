import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage } from './types';

const mmkv = createMMKV();

export const storage: DeviceStorage = {
  read: (key) => mmkv.getString(key),
  write: (key, value) => void (value === undefined ? mmkv.remove(key) : mmkv.set(key, value)),
};
