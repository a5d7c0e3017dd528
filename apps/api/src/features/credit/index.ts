export { earnCashback, takeCashbackBack } from './cashback';
export { addCredit, holdCredit, listCredit, readBalance, releaseCredit, spendCredit } from './ledger';
