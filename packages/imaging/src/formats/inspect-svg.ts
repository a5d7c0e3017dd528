import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';
import type { Size } from '../raster';
import { type DrawingFacts, MIN_PLACED_PX, MIN_PLACED_SHARE } from './drawing';

const MAX_FONTS = 12;
const GENERIC_FONT = /^(serif|sans|sans-serif|monospace|cursive|fantasy|system-ui|inherit|)$/i;
const SELF_CONTAINED = /^(data:|#|$)/i;
/** What these hold is placed by reference, at a scale that is not known here. */
const NOT_IN_PLACE = ['defs', 'pattern', 'symbol', 'mask', 'clipPath', 'filter'];

type Element = Record<string, Element[]> & { ':@'?: Record<string, string> };

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  maxNestedTags: 1024,
});

/** The renderer swaps fonts silently. A missing one shows by giving way to whichever font is listed next. */
async function isMissing(family: string): Promise<boolean> {
  const sample = (families: string): Promise<Buffer> =>
    sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="24"><text y="18" font-size="18" font-family="${families}">Rag 17 Qw</text></svg>`,
      ),
    )
      .raw()
      .toBuffer();
  for (const fallback of ['serif', 'monospace'])
    if (!(await sample(`'${family}', ${fallback}`)).equals(await sample(fallback))) return false;
  return true;
}

async function findMissingFonts(markup: string): Promise<string[]> {
  if (!/<text[\s>]/.test(markup)) return [];
  const named = [
    ...markup.matchAll(/font-family\s{0,9}[:=](?:[\s"']|&quot;|&apos;){0,9}([^,;"'<>&}\\\n]{1,80})/g),
  ];
  const families = [...new Set(named.map(([, name = '']) => name.trim()))].filter(
    (name) => !GENERIC_FONT.test(name),
  );
  const missing = [];
  for (const family of families.slice(0, MAX_FONTS)) if (await isMissing(family)) missing.push(family);
  return missing;
}

function scaleOf(transform = ''): number {
  let scale = 1;
  for (const [, kind, list = ''] of transform.matchAll(/(matrix|scale)\s?\(([^()]*)\)/g)) {
    const [a = 1, b = a, c = 0, d = 1] = list
      .trim()
      .split(/[\s,]+/)
      .map(Number);
    scale *= Math.sqrt(Math.abs(kind === 'scale' ? a * b : a * d - b * c));
  }
  return scale;
}

/** The pixels to a user unit of each embedded picture that is large enough to matter. */
async function placedDensities(elements: Element[], scale: number, canvas: Size): Promise<number[]> {
  const densities: number[] = [];
  for (const element of elements) {
    const [tag = ''] = Object.keys(element);
    const { transform, href = '', width, height } = element[':@'] ?? {};
    const placedScale = scale * scaleOf(transform);
    const children = element[tag];
    if (tag === 'image' && href.startsWith('data:')) {
      const bytes = Buffer.from(href.slice(href.indexOf(',') + 1).replaceAll('&#10;', ''), 'base64');
      const picture = await sharp(bytes)
        .metadata()
        .catch(() => undefined);
      if (!picture || picture.format === 'svg' || Math.min(picture.width, picture.height) < MIN_PLACED_PX)
        continue;
      const length = (stated: string | undefined, whole: number, natural: number): number =>
        placedScale *
        ((stated?.endsWith('%') ? whole / 100 : 1) * Number.parseFloat(stated ?? '') || natural);
      const across = length(width, canvas.width, picture.width);
      const down = length(height, canvas.height, picture.height);
      if (across * down >= MIN_PLACED_SHARE * canvas.width * canvas.height)
        densities.push(Math.max(picture.width / across, picture.height / down));
    } else if (Array.isArray(children) && !NOT_IN_PLACE.includes(tag))
      densities.push(...(await placedDensities(children, placedScale, canvas)));
  }
  return densities;
}

const linksToPicture = (elements: Element[]): boolean =>
  elements.some((element) => {
    const [tag = ''] = Object.keys(element);
    const children = element[tag];
    return tag === 'image' || tag === 'feImage'
      ? !SELF_CONTAINED.test(element[':@']?.href?.trim() ?? '')
      : Array.isArray(children) && linksToPicture(children);
  });

/** `canvas` is the drawing's size in its own user units. */
export async function inspectSvg(markup: string, canvas: Size): Promise<DrawingFacts> {
  const elements: Element[] = /[<:](image|feImage)\s/.test(markup) ? parser.parse(markup) : [];
  const densities = await placedDensities(elements, 1, canvas);
  return {
    detailPx: densities.length > 0 ? Math.round(Math.min(...densities) * canvas.width) : null,
    missingFonts: await findMissingFonts(markup),
    hasLinkedPictures: linksToPicture(elements),
  };
}
