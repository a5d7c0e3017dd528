export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { id: string; type: string; orderId?: string };
}

export interface PushSender {
  /** Resolves to `rejected` when the token is dead. Throws when the message should be tried again. */
  send(message: PushMessage): Promise<'sent' | 'rejected'>;
}
