export { toListed } from './listing';
export { readListing } from './read-listing';
export { beginImport, type ImportProgress, type ImportRequest, runImport } from './run-import';
