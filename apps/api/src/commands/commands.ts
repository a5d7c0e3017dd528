import { beginImport, type ImportProgress, type ImportRequest, runImport } from '../features/catalog-import';
import type { Shop } from '../shop';

/** What a command gets, both inside a running shop and in a process of its own. */
export type CommandContext = Pick<Shop, 'config' | 'db' | 'files' | 'log'>;

/** The work of the owner's commands. Input, progress and result travel as JSON, and paths are absolute. */
export const commands = {
  async importCatalog(
    context: CommandContext,
    request: ImportRequest,
    onProgress: (progress: ImportProgress) => void,
  ) {
    return runImport(context, (await beginImport(context.db, request)).id, request, onProgress);
  },
};

export type Commands = typeof commands;

export type UntypedCommand = (
  context: CommandContext,
  input: unknown,
  onProgress: (progress: unknown) => void,
) => Promise<unknown>;
