import { existsSync, readdirSync } from 'node:fs';
import { getPriority, setPriority } from 'node:os';
import * as imaging from '@printshop/imaging';
import * as nesting from '@printshop/nesting';
import workerpool from 'workerpool';

const NICENESS = 5;
const THREADS = '/proc/self/task';
/** A task that leaves less than this behind is not worth a collection. */
const GARBAGE_BYTES = 24e6;

const tasks = { ...imaging, ...nesting };

/** Any function that these packages export can run in the pool. */
export type HeavyTasks = typeof tasks;

/** Lets the shop's own process go first. On Linux each thread has its own priority, which new ones inherit. */
function lowerPriority(): void {
  for (const id of existsSync(THREADS) ? readdirSync(THREADS).map(Number) : [0])
    if (getPriority(id) < NICENESS) setPriority(id, NICENESS);
}

/** An idle process never collects garbage, and so would keep its last picture. */
const thenCollect =
  (task: (...args: never[]) => unknown) =>
  async (...args: never[]): Promise<unknown> => {
    const before = process.memoryUsage.rss();
    try {
      return await task(...args);
    } finally {
      if (process.memoryUsage.rss() - before > GARBAGE_BYTES) setImmediate(() => globalThis.gc?.());
    }
  };

lowerPriority();
workerpool.worker(
  Object.fromEntries(
    Object.entries(tasks).flatMap(([name, task]) =>
      typeof task === 'function' ? [[name, thenCollect(task)]] : [],
    ),
  ),
);
