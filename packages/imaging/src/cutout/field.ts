import { clamp, type Size } from './raster';

/** A coarse grid of values laid over a picture, with `channels` values in each cell. */
export interface Field extends Size {
  values: Float32Array;
  channels: number;
}

/** Returns a reader of the field, smoothly stretched to `size`, one row at a time. Its result is reused. */
export function stretchField({ values, channels, width, height }: Field, size: Size) {
  const blend = new Float32Array((width + 1) * channels);
  const cell = new Float32Array(channels);
  let blendedY = -1;
  return (x: number, y: number): Float32Array => {
    if (y !== blendedY) {
      blendedY = y;
      const v = clamp(((y + 0.5) * height) / size.height - 0.5, 0, height - 1);
      const [upper, lower] = [Math.floor(v) * width * channels, Math.ceil(v) * width * channels];
      const down = v - Math.floor(v);
      for (let n = 0; n < width * channels; n++)
        blend[n] = values[upper + n]! + (values[lower + n]! - values[upper + n]!) * down;
    }
    const u = clamp(((x + 0.5) * width) / size.width - 0.5, 0, width - 1);
    const first = (u | 0) * channels;
    const across = u - (u | 0);
    for (let c = 0; c < channels; c++)
      cell[c] = blend[first + c]! + (blend[first + channels + c]! - blend[first + c]!) * across;
    return cell;
  };
}

/** One box blur along rows that also swaps rows and columns. Windows shrink at the border. */
function blurAndTurn({ values, channels, width, height }: Field, radius: number): Field {
  const turned = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    for (let c = 0; c < channels; c++) {
      const row = y * width * channels + c;
      let sum = 0;
      for (let x = 0; x < Math.min(radius, width); x++) sum += values[row + x * channels]!;
      for (let x = 0, count = Math.min(radius, width); x < width; x++) {
        if (x + radius < width) {
          sum += values[row + (x + radius) * channels]!;
          count++;
        }
        if (x > radius) {
          sum -= values[row + (x - radius - 1) * channels]!;
          count--;
        }
        // Most of a field is zero, and writing across rows is slow.
        if (sum !== 0) turned[(x * height + y) * channels + c] = sum / count;
      }
    }
  }
  return { values: turned, channels, width: height, height: width };
}

export const blurField = (field: Field, radius: number): Field =>
  blurAndTurn(blurAndTurn(field, radius), radius);
