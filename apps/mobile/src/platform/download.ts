import { Linking } from 'react-native';
import type { Download } from './types';

/** The phone's browser shows the file, and offers to save or share it. */
export const download: Download = async (url) => void (await Linking.openURL(url));
