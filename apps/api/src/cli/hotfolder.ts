import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Client, createClient, toFailure } from '@printshop/client';
import { type PrintRun, slug } from '@printshop/contract';
import { z } from 'zod';
import { SetUpError } from '../set-up-error';

const POLL_MS = 3000;
const DOWNLOAD_LIMIT_MS = 30 * 60_000;
/** Beside the finishes' folders, so that a rename never crosses disks and the RIP never sees half a file. */
const STAGING = '.incoming';
/** The name of a run's staging folder once all of its files are on disk. */
const STAGED = /^([\da-f-]{36})_([\da-f-]{36})_([a-z\d-]+)$/;
const FILE_NAME = /^\w[\w-]*\.png$/;

const environment = z.object({ SHOP_URL: z.url(), PRINTER_KEY: z.string().trim().regex(/^\w+$/) });

interface Options {
  /** Takes only these finishes. */
  finish?: string[];
  once?: boolean;
}

async function stageRun(origin: string, staging: string, run: PrintRun): Promise<void> {
  const draft = join(staging, 'downloading');
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft);
  for (const { name, url, bytes } of run.files) {
    if (!FILE_NAME.test(name)) throw new Error(`The shop sent an unusable file name: ${name}`);
    const { body, ok } = await fetch(origin + url, { signal: AbortSignal.timeout(DOWNLOAD_LIMIT_MS) });
    if (!ok || !body) throw new Error(`${name} could not be downloaded.`);
    const path = join(draft, name);
    await pipeline(body, createWriteStream(path, { flush: true }));
    if ((await stat(path)).size !== bytes) throw new Error(`${name} arrived incomplete.`);
  }
  await rename(draft, join(staging, `${run.id}_${randomUUID()}_${slug.parse(run.finishId)}`));
}

/**
 * Claims each staged run, then moves its files to the RIP. The claim is in the folder's name and can be repeated,
 * so each file is delivered exactly once, whenever this program is stopped and however many computers run it.
 */
async function deliverStaged(client: Client, root: string): Promise<void> {
  for (const entry of await readdir(join(root, STAGING))) {
    const [, id, claimId, finishId] = STAGED.exec(entry) ?? [];
    if (!id || !claimId || !finishId) continue;
    const staged = join(root, STAGING, entry);
    const isOurs = await client.call('claimPrintRun', { id, claimId }).then(
      () => true,
      (error: unknown) => (toFailure(error).code === 'conflict' ? false : Promise.reject(error)),
    );
    for (const name of isOurs ? (await readdir(staged)).sort() : []) {
      await mkdir(join(root, finishId), { recursive: true });
      await rename(join(staged, name), join(root, finishId, name));
      console.log(`Wrote ${join(finishId, name)}`);
    }
    await rm(staged, { recursive: true });
  }
}

function giveUp(error: Error): never {
  throw new SetUpError(error.message);
}

export async function hotfolder(folder: string, { finish, once }: Options): Promise<void> {
  const settings = environment.safeParse(process.env).data;
  if (!settings)
    throw new SetUpError(
      "Set SHOP_URL to the shop's address, and PRINTER_KEY to a key from Printer keys in the back office.",
    );
  const { origin } = new URL(settings.SHOP_URL);
  const root = resolve(folder);
  await mkdir(join(root, STAGING), { recursive: true });

  const client = createClient({ origin: () => origin, role: 'staff', printerKey: settings.PRINTER_KEY });
  const fetchRuns = async (): Promise<void> => {
    await deliverStaged(client, root);
    for (const run of (await client.call('listUnfetchedRuns')).items) {
      if (finish && !finish.includes(run.finishId)) continue;
      await stageRun(origin, join(root, STAGING), run);
      await deliverStaged(client, root);
    }
  };

  if (once) return fetchRuns().catch(giveUp);
  console.log(`Writing print runs from ${origin} into ${root}`);
  let lastTrouble: string | undefined;
  for (;;) {
    const trouble = await fetchRuns().then(
      () => undefined,
      (error: Error) => (toFailure(error).code === 'unauthenticated' ? giveUp(error) : error.message),
    );
    if (trouble !== lastTrouble) console.error(trouble ? `${trouble} Trying again.` : 'Working again.');
    lastTrouble = trouble;
    await sleep(POLL_MS);
  }
}
