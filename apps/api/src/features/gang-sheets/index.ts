export { readSheets, type SheetRow } from './read-sheets';
