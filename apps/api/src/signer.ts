import { createHmac, timingSafeEqual } from 'node:crypto';

export interface Signer {
  key: Uint8Array;
  /** `purpose` keeps a signature made for one use from passing for another. */
  sign(purpose: string, value: string): string;
  verify(purpose: string, value: string, signature: string): boolean;
}

export function createSigner(secret: string): Signer {
  const sign: Signer['sign'] = (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
  return {
    key: Buffer.from(sign('key', 'access tokens')),
    sign,
    verify(purpose, value, signature) {
      const [given, right] = [Buffer.from(signature), Buffer.from(sign(purpose, value))];
      return given.length === right.length && timingSafeEqual(given, right);
    },
  };
}
