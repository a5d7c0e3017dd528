import type { ParsedInput } from '@printshop/contract';
import { migrate } from '../db/migrate';
import { prepareDatabase } from '../db/open-database';
import { saveBackup } from '../features/backups';
import { beginImport, type ImportProgress, type ImportRequest, runImport } from '../features/catalog-import';
import { addStaff } from '../features/staff';
import type { Shop } from '../shop';
import { checkUp } from './checkup';

/** What a command gets, both inside a running shop and in a process of its own. */
export type CommandContext = Pick<Shop, 'config' | 'db' | 'files' | 'log'>;

/** The work of the owner's commands. Input, progress and result travel as JSON, and paths are absolute. */
export const commands = {
  async importCatalog(
    context: CommandContext,
    request: ImportRequest,
    onProgress: (progress: ImportProgress) => void,
  ) {
    await context.db.transaction((tx) => migrate(tx));
    return runImport(context, (await beginImport(context.db, request)).id, request, onProgress);
  },
  async addStaff({ db }: CommandContext, login: ParsedInput<'addStaff'>) {
    await prepareDatabase(db, 'real');
    return addStaff(db, login);
  },
  backUp: saveBackup,
  checkUp: (context: CommandContext, _input: object) => checkUp(context),
};

export type Commands = typeof commands;

export type UntypedCommand = (
  context: CommandContext,
  input: unknown,
  onProgress: (progress: unknown) => void,
) => Promise<unknown>;
