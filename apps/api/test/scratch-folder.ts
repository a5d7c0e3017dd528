import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Call at the top of a file. The function it returns makes folders that go when the file's tests end. */
export function scratchFolders() {
  const root = mkdtempSync(join(tmpdir(), 'printshop-test-'));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  return () => mkdtempSync(join(root, 'folder-'));
}
