export { addCredit, holdCredit, readBalance, releaseCredit, spendCredit } from './ledger';
