import type { ShopSettings, TransferProduct } from '@printshop/contract';
import { sql } from 'drizzle-orm';
import type { ShopKind } from '../../config';
import { type Db, only } from '../../db/database';
import { prepared } from '../../db/prepared';
import { settingsVersions } from '../../db/schema/settings';
import { STARTING_SETTINGS } from './starting-settings';

export interface Settings extends ShopSettings {
  version: number;
  transferProducts: TransferProduct[];
}

function transferProductsOf({ finishes }: ShopSettings): TransferProduct[] {
  return finishes.flatMap((finish) => {
    const product = {
      ...finish,
      finishId: finish.id,
      finish: finish.type === 'specialty' ? finish.name : null,
    };
    const bySize: TransferProduct = { ...product, pricingMode: 'bySize', gangSizes: [] };
    const sheets: TransferProduct = { ...product, id: `${finish.id}-sheet`, pricingMode: 'gangSheet' };
    return finish.gangSizes.length > 0 ? [bySize, sheets] : [bySize];
  });
}

let latest: { stamp: string; settings: Settings } | undefined;

const selectLatest = prepared((db) => {
  const stamp = sql<string>`${settingsVersions.version} || ' ' || ${settingsVersions.createdAt}`;
  const isLatest = sql`${settingsVersions.version} = (select max(version) from ${settingsVersions})`;
  return db
    .select({
      stamp,
      version: settingsVersions.version,
      changed: sql<ShopSettings | null>`case when ${stamp} <> ${sql.placeholder('stamp')} then ${settingsVersions.settings} end`,
    })
    .from(settingsVersions)
    .where(isLatest);
});

/** Asks the database each time, so every process sees a change at once. The document travels only when it has changed. */
export async function readSettings(db: Db): Promise<Settings> {
  const known = latest;
  const row = only(await selectLatest(db, { stamp: known?.stamp ?? '' }));
  if (!row.changed) return (known as NonNullable<typeof known>).settings;
  const settings = {
    ...row.changed,
    version: row.version,
    transferProducts: transferProductsOf(row.changed),
  };
  latest = { stamp: row.stamp, settings };
  return settings;
}

export async function installSettings(db: Db, kind: ShopKind): Promise<void> {
  const settings = { ...STARTING_SETTINGS, confirmed: kind === 'demo' };
  await db.insert(settingsVersions).values({ version: 1, settings }).onConflictDoNothing();
}
