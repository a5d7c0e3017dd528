/** A fault of the file, in words for the customer. The API answers with its code and message. */
export class PictureError extends Error {
  readonly code: 'unsupported_file' | 'unreadable_file' | 'over_limit';
  constructor(code: PictureError['code'], message: string) {
    super(message);
    this.code = code;
  }
}
