export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and signs in, and sends nothing. */
  verify?(): Promise<unknown>;
}
