export { checkPrinterKey } from './printer-keys';
export { purgeProduction } from './purge-production';
