import { type Handler, handle, OK } from '../../http/handle';
import { defineJob } from '../../jobs/define-job';
import { work } from '../../jobs/work';
import { addCertificate, attachFile, deleteCertificate, listCertificates } from './certificates';
import {
  listCustomerCertificates,
  mailReview,
  reviewCertificate,
  reviewMailJob,
} from './review-certificates';
import { reportTax, reportTaxJob, sweepTaxRecords } from './tax-records';

export const handlers: Handler[] = [
  handle('listCertificates', async (shop, { userId }) => {
    const items = await listCertificates(shop, userId);
    return { items, total: items.length };
  }),
  handle('addCertificate', (shop, { userId, input }) => addCertificate(shop, userId, input)),
  handle('attachCertificateFile', (shop, { userId, input, files }) =>
    attachFile(shop, userId, input.id, files[0].path),
  ),
  handle('deleteCertificate', async (shop, { userId, input }) => {
    await deleteCertificate(shop, userId, input.id);
    return OK;
  }),
  handle('listCustomerCertificates', (shop, { input }) => listCustomerCertificates(shop, input)),
  handle('reviewCertificate', (shop, { input }) => reviewCertificate(shop, input)),
];

export const workers = [
  work(reviewMailJob, mailReview),
  work(reportTaxJob, reportTax),
  work(defineJob('sweep-tax-records', { cron: '23 * * * *' }), sweepTaxRecords),
];
