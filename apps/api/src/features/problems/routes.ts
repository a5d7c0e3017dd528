import { type Handler, handle } from '../../http/handle';
import { answerProblem, listProblems } from './answer-problem';
import { readOrderProblems, reportProblem, toProblem } from './report-problem';

export const handlers: Handler[] = [
  handle('reportProblem', (shop, { userId, input }) => reportProblem(shop, userId, input)),
  handle('reportProblemWithPhoto', (shop, { userId, input, files }) =>
    reportProblem(shop, userId, input, files[0].path),
  ),
  handle('listOrderProblems', async ({ db, signer }, { userId, input }) => {
    const rows = await readOrderProblems(db, userId, input.id);
    return { items: rows.map((row) => toProblem(signer, row)), total: rows.length };
  }),
  handle('listProblems', (shop, { input }) => listProblems(shop, input)),
  handle('answerProblem', (shop, { input }) => answerProblem(shop, input)),
];
