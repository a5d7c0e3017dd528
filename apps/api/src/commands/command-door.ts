import { join } from 'node:path';
import type { Config } from '../config';

/** Where a running shop takes commands. Only the owner of its data folder can read this. */
export interface CommandDoor {
  port: number;
  token: string;
}

/** One line of the reply: any number of the first kind, then one of the others. */
export type CommandEvent = { progress: unknown } | { result: unknown } | { error: string };

export const COMMAND_MEDIA_TYPE = 'application/x-ndjson';

export const doorPath = ({ DATA_DIR }: Config): string => join(DATA_DIR, 'command-token');
