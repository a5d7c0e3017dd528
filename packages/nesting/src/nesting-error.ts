/** A fault of the job, in words for the customer. The API answers with its code and message. */
export class NestingError extends Error {
  readonly code: 'does_not_fit' | 'invalid_input';
  constructor(code: NestingError['code'], message: string) {
    super(message);
    this.code = code;
  }
}
