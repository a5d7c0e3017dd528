export { installSettings, readSettings, type Settings } from './read-settings';
