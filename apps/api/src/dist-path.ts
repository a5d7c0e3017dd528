import { fileURLToPath } from 'node:url';

// Tests run this file from source, and still take workers, migrations and pages from the build.
const dist = new URL(import.meta.url.endsWith('.ts') ? '../../../dist/' : './', import.meta.url);

export const distPath = (name: string): string => fileURLToPath(new URL(name, dist));
