export { headerKey, readTable, type Table, type TableOptions } from './read-table';
export { TableError, type TableRow } from './table-row';
