import { keepRecent } from './keep-recent';

const recent = keepRecent<Promise<Buffer>>(500);

/** A 480 × 600 PNG of one of the shop's own drawings. */
export const renderIllustration = (key: string, draw: () => string): Promise<Buffer> =>
  recent(key, async () => {
    const { default: sharp } = await import('sharp');
    return sharp(Buffer.from(draw())).resize(480, 600).png().toBuffer();
  });
