export { identifyCaller } from './access-token';
export { checkPassword, hashPassword } from './check-password';
export { endAllSessions, endSession, refreshSession, startSession } from './refresh-token';
