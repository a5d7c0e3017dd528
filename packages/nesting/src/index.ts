export { arrange } from './arrange';
export * from './check';
export { type FillJob, fillSheet } from './fill-sheet';
export { type TraceOptions, traceOutline } from './trace/trace-outline';
