import type { Config } from '../config';
import type { Database } from '../db/database';
import { connectDatabase } from '../db/open-database';
import { withScratch } from '../features/files';
import { createLog } from '../log';
import { chooseFileStore } from '../providers/files/choose-file-store';
import type { Shop } from '../shop';

type Stores = Database & Pick<Shop, 'files' | 'log'> & { scratchFolder: string };

/** For commands that work on a shop of either kind, and need none of its providers. */
export async function withStores<Value>(
  config: Config,
  run: (stores: Stores) => Promise<Value>,
): Promise<Value> {
  const log = createLog(config);
  const files = await chooseFileStore(config);
  const database = await connectDatabase(config, log);
  return withScratch({ config }, (scratchFolder) => run({ ...database, files, log, scratchFolder })).finally(
    database.close,
  );
}
