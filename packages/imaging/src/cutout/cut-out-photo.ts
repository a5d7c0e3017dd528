import sharp from 'sharp';
import { blurField, type Field, stretchField } from './field';
import { findSubject } from './find-subject';
import { clamp, type Raster, type RgbPicture } from './raster';
import { snapToColors } from './snap-to-colors';

const WORKING_PX = 960;
const FIT_RADIUS = 2;
/** In squared 8-bit levels. Color differences well under its root are noise, not an edge to follow. */
const FIT_DAMPING = 60;
/** Soft edges print as haze, so the change from clear to solid is made steeper. */
const HARDNESS = 2.2;
/** The colors on each side of the edge are kept in cells of this many working pixels. */
const SIDE_CELL = 4;

/**
 * A guided filter (He, Sun and Tang). Around each pixel, alpha is fitted as a linear function of red, green
 * and blue. The four terms change slowly, so they can be enlarged and applied to the full-size picture.
 */
function fitAlphaToColor({ rgb, width, height }: RgbPicture, alpha: Float32Array): Field {
  const terms = new Float32Array(alpha.length * 4);
  const nearby = blurField({ values: alpha, channels: 1, width, height }, FIT_RADIUS).values;
  for (let i = 0; i < alpha.length; i++) {
    const mean = nearby[i]!;
    terms[i * 4 + 3] = mean;
    if (mean < 0.001 || mean > 0.999) continue;
    const [x, y] = [i % width, Math.floor(i / width)];
    let [n, r, g, b, rr, rg, rb, gg, gb, bb, ra, ga, ba] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
    for (let v = Math.max(0, y - FIT_RADIUS); v <= Math.min(height - 1, y + FIT_RADIUS); v++) {
      for (let u = Math.max(0, x - FIT_RADIUS); u <= Math.min(width - 1, x + FIT_RADIUS); u++) {
        const at = v * width + u;
        const red = rgb[at * 3]!;
        const green = rgb[at * 3 + 1]!;
        const blue = rgb[at * 3 + 2]!;
        const off = alpha[at]! - mean;
        n++;
        r += red;
        g += green;
        b += blue;
        rr += red * red;
        rg += red * green;
        rb += red * blue;
        gg += green * green;
        gb += green * blue;
        bb += blue * blue;
        ra += red * off;
        ga += green * off;
        ba += blue * off;
      }
    }
    const damping = n * FIT_DAMPING;
    rr += damping - (r * r) / n;
    gg += damping - (g * g) / n;
    bb += damping - (b * b) / n;
    rg -= (r * g) / n;
    rb -= (r * b) / n;
    gb -= (g * b) / n;
    const [c00, c01, c02] = [gg * bb - gb * gb, rb * gb - rg * bb, rg * gb - rb * gg];
    const [c11, c12, c22] = [rr * bb - rb * rb, rg * rb - rr * gb, rr * gg - rg * rg];
    const determinant = rr * c00 + rg * c01 + rb * c02;
    const perRed = (c00 * ra + c01 * ga + c02 * ba) / determinant;
    const perGreen = (c01 * ra + c11 * ga + c12 * ba) / determinant;
    const perBlue = (c02 * ra + c12 * ga + c22 * ba) / determinant;
    terms.set([perRed, perGreen, perBlue, mean - (perRed * r + perGreen * g + perBlue * b) / n], i * 4);
  }
  return blurField({ values: terms, channels: 4, width, height }, 1);
}

/** The weighted sums of the subject's color (channels 0 to 3, weight last) and the background's (4 to 7). */
function measureSides({ rgb, width, height }: RgbPicture, alpha: Float32Array): Field {
  const size = { width: Math.ceil(width / SIDE_CELL), height: Math.ceil(height / SIDE_CELL) };
  const values = new Float32Array(size.width * size.height * 8);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const cell = Math.floor(y / SIDE_CELL) * size.width + Math.floor(x / SIDE_CELL);
      const at = cell * 8 + (alpha[i]! > 0.5 ? 0 : 4);
      const weight = (2 * alpha[i]! - 1) ** 2;
      for (let c = 0; c < 3; c++) values[at + c]! += weight * rgb[i * 3 + c]!;
      values[at + 3]! += weight;
    }
  }
  return blurField({ ...size, values, channels: 8 }, 1);
}

/** Cuts out what the model sees as the subject, along edges found in the full-size picture. */
export async function cutOutPhoto(image: Raster): Promise<Raster> {
  const { data, width, height } = image;
  const scale = Math.min(1, WORKING_PX / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  // The picture is opaque, so calling it premultiplied only saves sharp a pass.
  const source = sharp(data, { raw: { width, height, channels: 4, premultiplied: true } });
  const working = {
    ...size,
    rgb: await source
      .resize({ ...size, fit: 'fill' })
      .removeAlpha()
      .raw()
      .toBuffer(),
  };
  const coarse = snapToColors(working, await findSubject(working));
  const terms = fitAlphaToColor(working, coarse);
  const nearby = blurField({ ...size, values: coarse, channels: 1 }, FIT_RADIUS + 2).values;
  const [termsAt, sidesAt] = [stretchField(terms, image), stretchField(measureSides(working, coarse), image)];
  const columns = Int32Array.from({ length: width }, (_, x) => ((x + 0.5) * size.width) / width);

  const out = new Uint8ClampedArray(data.length);
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(((y + 0.5) * size.height) / height) * size.width;
    for (let x = 0; x < width; x++, at += 4) {
      const around = nearby[row + columns[x]!]!;
      if (around < 0.001) continue;
      for (let c = 0; c < 3; c++) out[at + c] = data[at + c]!;
      out[at + 3] = 255;
      if (around > 0.999) continue;
      const term = termsAt(x, y);
      const cover = term[0]! * data[at]! + term[1]! * data[at + 1]! + term[2]! * data[at + 2]! + term[3]!;
      out[at + 3] = 255 * ((cover - 0.52) * HARDNESS + 0.5);
      const sides = sidesAt(x, y);
      if (cover >= 1 || sides[3]! < 0.01 || sides[7]! < 0.01) continue;
      // Swaps the background's share of the pixel for the subject's color, so that no fringe is left.
      const stray = 1 - clamp(cover, 0, 1);
      for (let c = 0; c < 3; c++) out[at + c]! += stray * (sides[c]! / sides[3]! - sides[4 + c]! / sides[7]!);
    }
  }
  return { data: new Uint8Array(out.buffer), width, height };
}
