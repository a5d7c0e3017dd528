import type { Download } from './types';

export const download: Download = async (url, fileName) =>
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
