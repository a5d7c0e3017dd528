import workerpool, { type Pool } from 'workerpool';
import { distPath } from '../dist-path';

/** Every worker but the first is let go after this long without work. */
const IDLE_MS = 60_000;
const MEGABYTE = 2 ** 20;
/** Left to itself, glibc learns to keep freed blocks of up to 32 MB, which is a whole picture. */
const RETURN_FREED_MEMORY = {
  MALLOC_MMAP_THRESHOLD_: String(4 * MEGABYTE),
  MALLOC_TRIM_THRESHOLD_: String(8 * MEGABYTE),
};

/** One child process, started when it is needed and again after a crash. */
interface Lane {
  worker: Pool;
  isBusy: boolean;
  idleTimer?: NodeJS.Timeout;
}

export interface Lanes {
  /** Work that may load the photo model waits for the first lane, so that memory holds one copy of it. */
  use<Result>(usesModel: boolean, work: (worker: Pool) => PromiseLike<Result>): Promise<Result>;
  waitingCount(): number;
  close(): Promise<void>;
}

const openWorker = (): Pool =>
  workerpool.pool(distPath('heavy-worker.js'), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      serialization: 'advanced',
      execArgv: ['--max-old-space-size=1024', '--expose-gc'],
      env: { ...RETURN_FREED_MEMORY, ...process.env },
    },
  });

/** Work that arrives while the old process is exiting goes to a new one. */
function letGo(lane: Lane): void {
  lane.worker.terminate(true);
  lane.worker = openWorker();
}

export function createLanes(count: number): Lanes {
  const lanes = Array.from({ length: count }, (): Lane => ({ worker: openWorker(), isBusy: false }));
  const waiting: { usesModel: boolean; start(lane: Lane): void; refuse(error: Error): void }[] = [];
  let isClosed = false;

  function startWaiting(): void {
    if (isClosed) for (const { refuse } of waiting.splice(0)) refuse(new Error('The pool is closed.'));
    for (const lane of lanes) {
      const next = waiting.findIndex(({ usesModel }) => !usesModel || lane === lanes[0]);
      if (lane.isBusy || next < 0) continue;
      lane.isBusy = true;
      clearTimeout(lane.idleTimer);
      waiting.splice(next, 1)[0]?.start(lane);
    }
  }

  function release(lane: Lane): void {
    lane.isBusy = false;
    if (lane !== lanes[0]) lane.idleTimer = setTimeout(letGo, IDLE_MS, lane).unref();
    startWaiting();
  }

  return {
    async use(usesModel, work) {
      const lane = await new Promise<Lane>((start, refuse) => {
        waiting.push({ usesModel, start, refuse });
        startWaiting();
      });
      try {
        return await work(lane.worker);
      } finally {
        release(lane);
      }
    },
    waitingCount: () => waiting.length,
    async close() {
      isClosed = true;
      startWaiting();
      await Promise.all(lanes.map(({ worker }) => worker.terminate(true)));
    },
  };
}
