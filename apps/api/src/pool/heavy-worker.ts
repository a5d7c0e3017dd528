import * as imaging from '@printshop/imaging';
import * as nesting from '@printshop/nesting';
import workerpool from 'workerpool';

const tasks = { ...imaging, ...nesting };

/** Any function that these packages export can run in the pool. */
export type HeavyTasks = typeof tasks;

workerpool.worker(tasks);
