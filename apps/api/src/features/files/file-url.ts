import { API_PREFIX } from '@printshop/contract';
import type { Signer } from '../../signer';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Good for one to two weeks. It stays the same within a week, so devices can cache the file. */
export function fileUrl(signer: Signer, key: string): string {
  const untilWeek = Math.floor(Date.now() / WEEK_MS) + 2;
  return `${API_PREFIX}/files/${key}?signature=${untilWeek}.${signer.sign('file', `${untilWeek} ${key}`)}`;
}

export function isSigned(signer: Signer, key: string, signature: string): boolean {
  const [untilWeek = '', mac = ''] = signature.split('.');
  return Date.now() < Number(untilWeek) * WEEK_MS && signer.verify('file', `${untilWeek} ${key}`, mac);
}

/** The address of a picture that is either a stored file's key or an address already. */
export const pictureUrl = (signer: Signer, picture: string | null): string | null =>
  picture === null || /^(\/|https?:)/.test(picture) ? picture : fileUrl(signer, picture);
