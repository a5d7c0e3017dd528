// Installs the packed tarball in an empty folder, and has its demo take an order. `--git` installs from the repository's URL instead.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type Client, createClient } from '@printshop/client';
import sharp from 'sharp';
import { DEMO_PASSWORD, spawnShop } from './spawn-shop';

const folder = mkdtempSync(join(tmpdir(), 'printshop-install-'));
const npm = (command: string, cwd: string): string =>
  execSync(`npm ${command} --loglevel=error`, { cwd, encoding: 'utf8' });

function packedTarball(): string {
  npm(`pack --ignore-scripts --pack-destination "${folder}"`, '.');
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

/** A black square on a 2 in page. */
const PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj 2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 144 144]/Contents 4 0 R>>endobj
4 0 obj<</Length 17>>stream
36 36 72 72 re f
endstream endobj trailer<</Root 1 0 R>>`;

/** Noise everywhere, so that background removal takes it for a photo and loads the model. */
const photo = (): Promise<Buffer> =>
  sharp({
    create: {
      width: 40,
      height: 40,
      channels: 3,
      background: 'gray',
      noise: { type: 'gaussian', mean: 128, sigma: 90 },
    },
  })
    .resize(600)
    .composite([
      {
        input: Buffer.from(
          '<svg width="600" height="600"><circle cx="300" cy="300" r="170" fill="#c00"/></svg>',
        ),
      },
    ])
    .jpeg()
    .toBuffer();

async function takeOrder({ call }: Client): Promise<string> {
  const upload = (bytes: BlobPart, name: string) =>
    call('uploadArtwork', {}, { files: [new File([bytes], name)] });
  const { id } = await upload(new Uint8Array(await photo()), 'photo.jpg');
  const cutOut = await call(
    'createArtworkVersion',
    { id, editOps: [{ op: 'bgRemove' }] },
    { timeoutMs: 120_000 },
  );
  for (const artwork of [cutOut, await upload(PDF, 'square.pdf')])
    await call('addCartLine', {
      kind: 'transfer',
      transferProductId: 'dtf',
      artworkId: artwork.id,
      widthIn: 4,
      quantity: 1,
    });
  const { orderId } = await call('beginCheckout', await call('quoteCart', { fulfillment: 'pickup' }));
  return (await call('confirmPayment', { orderId, cardToken: 'tok_approved' })).status;
}

const source = process.argv.includes('--git') ? `git+${pathToFileURL('.')}` : packedTarball();
writeFileSync(join(folder, 'package.json'), '{}');
npm(`install "${source}"`, folder);
const installed = join(folder, 'node_modules');
assert.ok(!existsSync(join(installed, 'react-native')), 'React Native was installed with the server');

const shop = await spawnShop({}, ['demo', '--no-catalog'], join(installed, 'printshop/dist/printshop.js'));
try {
  for (const page of ['/', '/staff'])
    assert.match(await (await fetch(shop.url + page)).text(), /<div id="root">/);
  const client = createClient({ origin: () => shop.url, role: 'customer' });
  await client.startSession(
    await client.call('signIn', { email: 'customer@demo.test', password: DEMO_PASSWORD }),
  );
  assert.equal(await takeOrder(client), 'paid');
} finally {
  await shop.stop();
}

const bytes = readdirSync(installed, { recursive: true, encoding: 'utf8' }).reduce(
  (total, name) => total + statSync(join(installed, name)).size,
  0,
);
console.log(
  `The installed package takes an order. It is ${Math.round(bytes / 2 ** 20)} MB with its dependencies.`,
);
rmSync(folder, { recursive: true });
