import { createHash } from 'node:crypto';
import { customer, staff } from '../callers';

/** What a stored shop says of itself, less its file addresses, whose signatures change. */
export async function readAnswers(url) {
  const [pat, owner] = [await customer(url, 'vip@demo.test'), await staff(url)];
  const answers = { settings: await owner.call('getSettings'), originals: [], printFiles: [] };
  for (const name of [
    'getMe',
    'getCart',
    'listAddresses',
    'listArtwork',
    'listOrders',
    'listCredit',
    'listNotifications',
    'searchProducts',
  ])
    answers[name] = await pat.call(name, {});
  for (const { originalUrl } of answers.listArtwork.items) {
    const bytes = await (await fetch(url + originalUrl)).arrayBuffer();
    answers.originals.push(createHash('sha256').update(Buffer.from(bytes)).digest('hex'));
  }
  for (const { id, kind, state } of answers.listOrders.items.flatMap((order) => order.items)) {
    if (kind !== 'transfer' || state !== 'queued') continue;
    const png = await owner.printFile(id);
    answers.printFiles.push({ widthPx: png.readUInt32BE(16), heightPx: png.readUInt32BE(20) });
  }
  return JSON.parse(JSON.stringify(answers, (name, value) => (name.endsWith('Url') ? undefined : value)));
}
