import * as imaging from '@printshop/imaging';
import workerpool from 'workerpool';

const tasks = { ...imaging };

/** Any function that these packages export can run in the pool. */
export type HeavyTasks = typeof tasks;

workerpool.worker(tasks);
