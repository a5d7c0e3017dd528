export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { id: string; type: string; orderId?: string };
}

/** `rejected` means that the token is dead. */
export type PushOutcome = 'sent' | 'rejected' | { retryAfterSeconds: number };

export interface PushSender {
  /** Throws when the message should be tried again, and the service has not said when. */
  send(message: PushMessage): Promise<PushOutcome>;
}
