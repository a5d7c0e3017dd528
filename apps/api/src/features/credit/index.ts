export { earnCashback, takeCashbackBack } from './cashback';
export { addCredit, holdCredit, readBalance, releaseCredit, spendCredit } from './ledger';
