// Everything of a phone build that runs without Apple's or Google's SDK: autolinking, codegen and release bundles.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const APP = resolve('apps/mobile');
const PLATFORMS = ['ios', 'android'] as const;
/** Firebase links only where its file exists. See react-native.config.js. */
const FIREBASE_SETTINGS = {
  ios: 'ios/PrintShop/GoogleService-Info.plist',
  android: 'android/app/google-services.json',
};
const HERMES_FOLDER = { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin';
const out = mkdtempSync(join(tmpdir(), 'printshop-native-'));

const node = (script: string, ...args: string[]): string =>
  execFileSync(process.execPath, [resolve('node_modules/react-native', script), ...args], {
    cwd: APP,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

const linked = JSON.parse(node('cli.js', 'config'));
assert.equal(linked.project.android.packageName, 'com.printshop.app');
assert.equal(linked.project.ios.xcodeProject.name, 'PrintShop.xcodeproj');
const native = Object.keys(readJson(join(APP, 'package.json')).dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    existsSync(`node_modules/${name}`) &&
    readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
);
for (const platform of PLATFORMS) {
  const hasFirebase = existsSync(join(APP, FIREBASE_SETTINGS[platform]));
  const wanted = native.filter((name) => hasFirebase || !name.startsWith('@react-native-firebase/'));
  assert.deepEqual(
    native.filter((name) => linked.dependencies[name]?.platforms[platform]),
    wanted,
  );
  console.log(`${platform}: autolinking finds ${wanted.length} native libraries.`);
}

for (const platform of PLATFORMS) {
  const generated = join(out, `codegen-${platform}`);
  node(
    'scripts/generate-codegen-artifacts.js',
    '--path',
    APP,
    '--targetPlatform',
    platform,
    '--outputPath',
    generated,
  );
  assert.ok(
    readdirSync(generated, { recursive: true, encoding: 'utf8' }).some((file) => file.includes('rnscreens')),
  );

  const bundle = join(out, `${platform}.js`);
  node(
    'cli.js',
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
  );
  // Its compiler is published for x64 Linux only, among the Linuxes.
  if (process.platform === 'linux' && process.arch !== 'x64') continue;
  execFileSync(resolve('node_modules/hermes-compiler/hermesc', HERMES_FOLDER, 'hermesc'), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  console.log(
    `${platform}: codegen passes, and the release bundle compiles to ${(statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1)} MB of bytecode.`,
  );
}
rmSync(out, { recursive: true });
