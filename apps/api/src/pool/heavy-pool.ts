import { availableParallelism } from 'node:os';
import { ERROR_STATUS, type ErrorCode } from '@printshop/contract';
import workerpool from 'workerpool';
import { ApiError } from '../api-error';
import { distPath } from '../dist-path';
import type { HeavyTasks } from './heavy-worker';

const MAX_WAITING = 200;
const TIME_LIMIT_MS = 120_000;

/** Child processes for pixel and geometry work, so that one file can neither stall nor crash the shop. */
export interface HeavyPool {
  /** Pass large inputs and outputs as file paths. An error whose `code` is one of the API's reaches the caller. */
  run<Name extends keyof HeavyTasks>(
    name: Name,
    args: Parameters<HeavyTasks[Name]>,
    options?: { timeLimitMs: number },
  ): Promise<Awaited<ReturnType<HeavyTasks[Name]>>>;
  close(): Promise<void>;
}

export function createHeavyPool(): HeavyPool {
  const pool = workerpool.pool(distPath('heavy-worker.js'), {
    workerType: 'process',
    maxWorkers: Math.min(4, Math.max(2, availableParallelism() - 1)),
    forkOpts: { serialization: 'advanced', execArgv: ['--max-old-space-size=1024'] },
  });
  return {
    async run(name, args, options) {
      if (pool.stats().pendingTasks >= MAX_WAITING)
        throw new ApiError('unavailable', 'The shop is very busy. Try again in a moment.');
      try {
        return (await pool.exec(name, args).timeout(options?.timeLimitMs ?? TIME_LIMIT_MS)) as never;
      } catch (error) {
        const { code, message, name: kind } = error as Error & { code?: string };
        if (code && code in ERROR_STATUS) throw new ApiError(code as ErrorCode, message);
        if (kind === 'TimeoutError')
          throw new ApiError('over_limit', 'That took too long. Try a simpler file.');
        throw error;
      }
    },
    close: async () => void (await pool.terminate(true)),
  };
}
