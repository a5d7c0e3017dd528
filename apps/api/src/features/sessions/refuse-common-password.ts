import { invalidField } from '../../api-error';
import type { Config } from '../../config';

/** The list holds some 49,000 leaked passwords, and loads on first use. A demo guards nothing, so it takes any. */
export async function refuseCommonPassword({ kind }: Config, field: string, password: string): Promise<void> {
  if (kind === 'demo') return;
  const { default: common } = await import('@zxcvbn-ts/language-common/src/passwords.json');
  if (common.includes(password.toLowerCase()))
    throw invalidField(field, 'That password is too well known. Choose another.');
}
