export { outlineOf, outlinesOf } from './outline-of';
export { readSheets, type SheetRow } from './read-sheets';
