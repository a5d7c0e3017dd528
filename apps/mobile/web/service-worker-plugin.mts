import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Plugin } from 'vite';

/** Fetched only where they are needed: Skia and PostHog are large, and useless offline. */
const LEFT_OUT = /posthog|canvaskit|\.wasm$/i;

/** Emits the service worker, with the list of this build's files. */
export const serviceWorker: Plugin = {
  name: 'service-worker',
  generateBundle(_options, bundle) {
    const names = Object.keys(bundle).filter((name) => name.startsWith('assets/') && !LEFT_OUT.test(name));
    const files = JSON.stringify(names.map((name) => `/${name}`));
    const version = createHash('sha256').update(files).digest('hex').slice(0, 12);
    const code = readFileSync(new URL('service-worker.js', import.meta.url), 'utf8');
    const source = `const VERSION = '${version}';\nconst FILES = ${files};\n${code}`;
    this.emitFile({ type: 'asset', fileName: 'service-worker.js', source });
  },
};
