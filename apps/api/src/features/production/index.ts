export { purgeProduction } from './purge-production';
