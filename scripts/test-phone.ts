// Runs the app's Jest suites on the iOS and Android presets, against a real API. Arguments go to Jest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { spawnShop } from './spawn-shop';

const shop = await spawnShop({}, ['demo']);
const jest = spawn(
  process.execPath,
  ['node_modules/jest/bin/jest.js', '--config', 'apps/mobile/jest.config.js', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, SHOP_URL: shop.url },
  },
);
const [status] = await once(jest, 'exit');
await shop.stop();
process.exitCode = status ?? 1;
