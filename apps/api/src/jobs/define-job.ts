export interface JobOptions {
  /** Heavy jobs have their own queue, so that a long print file never delays a message. */
  heavy?: true;
  /** Also runs on this schedule, in UTC, without a payload. */
  cron?: string;
}

/** A job can run more than once, so its handler tolerates repeats. Payloads hold ids, not personal data. */
export interface Job<Payload> extends JobOptions {
  name: string;
  /** Carries the type only. */
  payload?: Payload;
}

export const definedJobs: Job<unknown>[] = [];

/** Define a job in the lowest feature that enqueues it; any feature may handle it. */
export function defineJob<Payload = undefined>(name: string, options: JobOptions = {}): Job<Payload> {
  const job = { name, ...options };
  definedJobs.push(job);
  return job;
}
