const MAX_KEPT = 1500;
const kept = new Map<string, Promise<Buffer>>();

/** A 480 × 600 PNG of one of the shop's own drawings. Recent ones are kept. */
export function renderIllustration(key: string, draw: () => string): Promise<Buffer> {
  const png =
    kept.get(key) ??
    import('sharp').then(({ default: sharp }) =>
      sharp(Buffer.from(draw())).resize(480, 600).png().toBuffer(),
    );
  kept.delete(key);
  kept.set(key, png);
  const [oldest] = kept.keys();
  if (kept.size > MAX_KEPT && oldest) kept.delete(oldest);
  return png;
}
