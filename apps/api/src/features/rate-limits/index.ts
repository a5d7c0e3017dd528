export { countAttempt, forgetAttempts, type Limit } from './count-attempt';
