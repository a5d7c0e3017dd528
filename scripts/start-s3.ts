import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { findProgram } from './find-program';
import { freePort } from './start-postgres';

const INSTALL_FOLDER = resolve('node_modules/.cache/seaweedfs');
const credentials = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
const Bucket = 'shop';

export const findSeaweed = (): string | undefined => findProgram(['weed'], [join(INSTALL_FOLDER, 'bin')]);

export function installSeaweed(): void {
  const conda = findProgram(['micromamba', 'mamba', 'conda']);
  if (conda)
    spawnSync(conda, ['create', '-y', '-q', '-p', INSTALL_FOLDER, '-c', 'conda-forge', 'seaweedfs'], {
      stdio: 'inherit',
    });
}

export interface S3Server {
  /** The shop's settings for it. */
  env: Record<string, string>;
  stop(): Promise<void>;
}

/** A throwaway SeaweedFS, which is a real S3 server, on loopback. */
export async function startS3(): Promise<S3Server> {
  const folder = mkdtempSync(join(tmpdir(), 'printshop-s3-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const s3Port = await freePort();
  const flags = [
    `-dir=${folder}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-s3',
    '-s3.config=s3.json',
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
  ];
  for (const name of [
    'master.port',
    'master.port.grpc',
    'volume.port',
    'volume.port.grpc',
    'filer.port',
    'filer.port.grpc',
    's3.port.grpc',
  ])
    flags.push(`-${name}=${await freePort()}`);
  const child = spawn(findSeaweed() ?? 'weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${s3Port}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    maxAttempts: 1,
  });
  // It listens well before it can store, so only a write shows that it is ready.
  for (let tries = 300; ; tries--) {
    try {
      await client.send(new CreateBucketCommand({ Bucket })).catch(() => undefined);
      await client.send(new PutObjectCommand({ Bucket, Key: 'probe/ready', Body: 'ready' }));
      await client.send(new DeleteObjectCommand({ Bucket, Key: 'probe/ready' }));
      return {
        stop,
        env: {
          S3_BUCKET: Bucket,
          S3_ENDPOINT: endpoint,
          S3_ACCESS_KEY_ID: credentials.accessKeyId,
          S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
        },
      };
    } catch (error) {
      if (tries === 0 || child.exitCode !== null) return stop().then(() => Promise.reject(error));
      await pause(300);
    }
  }
}
