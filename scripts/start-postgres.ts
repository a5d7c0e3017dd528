import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { findProgram, isRoot } from './find-program';

const DEBIAN_ROOT = '/usr/lib/postgresql';
/** PostgreSQL refuses to run as root. */
const NOBODY = { uid: 65534, gid: 65534 };

/** The folder of PostgreSQL's server programs. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).sort((a, b) => Number(b) - Number(a))
    : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
    '/opt/homebrew/opt/postgresql@17/bin',
    '/usr/local/opt/postgresql@17/bin',
  ];
  const initdb = findProgram(['initdb'], folders);
  return initdb && dirname(initdb);
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export interface Postgres {
  url: string;
  restart(): void;
  stop(): void;
}

/** A throwaway server on loopback. Benchmarks ask for a `durable` one, which syncs to disk as a real one does. */
export async function startPostgres({ durable = false } = {}): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'printshop-postgres-'));
  if (isRoot) chownSync(folder, NOBODY.uid, NOBODY.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      ...(isRoot && NOBODY),
      cwd: folder,
      stdio: 'pipe',
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300 ${durable ? '' : '-F'}`;
  const control = (action: string): void =>
    run('pg_ctl', '-l', join(folder, 'log'), '-m', 'immediate', '-o', options, action);
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync', '--no-locale');
  control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    stop() {
      control('stop');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on that server, and returns its URL. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `shop_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}
