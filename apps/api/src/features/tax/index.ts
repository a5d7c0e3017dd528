export { purgeCertificates, shopDay, validCertificate } from './certificates';
export { recordTax, reportTaxLater } from './tax-records';
