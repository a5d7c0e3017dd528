import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@printshop/contract';
import { TableError } from '@printshop/tables';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readListing } from '../src/features/catalog-import';
import { OWN_HEADER, ownFile, workbook } from './catalog-files';
import { rawCall } from './raw-call';
import { filledPage, pdf, RING, ringOnWhite, svg } from './sample-artwork';
import { scratchFolders } from './scratch-folder';
import { testShop } from './test-shop';

const shop = testShop();
const newFolder = scratchFolders();
const SPLICES = [
  '',
  '"',
  ',',
  '\n',
  '\0',
  '<',
  '&',
  '-',
  '9999999999',
  '1e999',
  '=',
  '\ufeff',
  '</svg>',
  'é',
];

/** Copies of a good file, each with a few stretches cut out or overwritten. */
function damaged(good, count) {
  const bytes = Buffer.from(good);
  const put = fc.oneof(fc.constantFrom(...SPLICES), fc.uint8Array({ maxLength: 3 }));
  const edits = fc.array(fc.tuple(fc.nat(bytes.length), fc.nat(4), put), { minLength: 1, maxLength: 3 });
  return fc
    .sample(edits, { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: count })
    .map((all) =>
      all.reduce(
        (file, [at, cut, added]) =>
          Buffer.concat([file.subarray(0, at), Buffer.from(added), file.subarray(at + cut)]),
        bytes,
      ),
    );
}

const ROSTER = [
  ['Name', 'Number', 'Size'],
  ['Peña', '07', 'L'],
];

test.each([
  [
    'an SVG',
    'uploadArtwork',
    () =>
      svg(
        `${RING}<text font-family="None">Hi</text>`,
        'width="0.5in" height="0.5in" viewBox="0 0 1000 1000"',
      ),
  ],
  ['a PDF', 'uploadArtwork', () => pdf([filledPage('1 0 0')])],
  ['a JPG', 'uploadArtwork', () => ringOnWhite(40)],
  ['a CSV roster', 'readRosterFile', () => ROSTER.join('\n')],
  ['an XLSX roster', 'readRosterFile', () => workbook(ROSTER)],
])('%s is read, and damaged copies are read or refused', { timeout: 180_000 }, async (_what, name, make) => {
  const { accessToken } = await shop.customer();
  const send = async (file) => (await rawCall(shop.url, routes[name], accessToken, {}, file)).status;
  const good = await make();
  expect(await send(good)).toBe(200);
  for (const file of damaged(good, 25)) expect(await send(file), file.toString('latin1')).toBeLessThan(500);
});

test.each([
  ['CSV', ownFile([{}, { size: 'XL' }])],
  [
    'XLSX',
    workbook([
      OWN_HEADER.split(','),
      ['apparel', 'Northloom', 2100, 'Tee', 'Tee', '', 'Black', 'L', 'A1', 4.2, 9],
    ]),
  ],
])('a damaged %s catalog is read or refused in words', async (_what, good) => {
  const path = join(newFolder(), 'catalog');
  let read = 0;
  for (const file of [good, ...damaged(good, 200)]) {
    writeFileSync(path, file);
    await readListing([{ path, name: 'catalog' }], undefined).then(
      () => read++,
      (error) => expect(error, error.stack).toBeInstanceOf(TableError),
    );
  }
  expect(read).toBeGreaterThan(0);
});
