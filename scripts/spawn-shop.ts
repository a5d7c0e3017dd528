import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const DEMO_PASSWORD = 'demo-password';

export interface SpawnedShop {
  url: string;
  dataDir: string;
  child: ChildProcess;
  /** Everything it has printed so far, mail included. */
  output(): string;
  /** Removes the data folder too, unless the caller supplied it. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the built `printshop` as its own process on a free port, and resolves once it is ready. */
export async function spawnShop(
  env: Record<string, string> = {},
  args = ['demo', '--no-catalog'],
  program = join(import.meta.dirname, '../dist/printshop.js'),
): Promise<SpawnedShop> {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'printshop-'));
  const child = spawn(process.execPath, [program, ...args], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', DEMO_PASSWORD, DATA_DIR: dataDir, ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => {
        output += text;
        const address = /(?:Customer app +|"url":")(http[^\s"]+)/.exec(text)?.[1];
        if (address) resolve(address);
      });
    child.on('close', () => reject(new Error(`The shop did not start:\n${output}`)));
  });
  return {
    url,
    dataDir,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
