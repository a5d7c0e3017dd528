import { findProgram } from './find-program';

/** Undefined leaves Playwright to use its own download. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    ['/Applications/Google Chrome.app/Contents/MacOS'],
  );
