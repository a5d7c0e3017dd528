export { restoreBackup } from './restore-backup';
export { saveBackup } from './save-backup';
