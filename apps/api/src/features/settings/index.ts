export { installSettings, readSettings, type Settings } from './read-settings';
export { STARTING_SETTINGS } from './starting-settings';
