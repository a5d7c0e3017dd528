import { Linking } from 'react-native';

/** False on a phone, which sends the customer to the browser for billing. */
export const isWebAccount: boolean = false;

export const openWebPage = (url: string): Promise<void> => Linking.openURL(url);
