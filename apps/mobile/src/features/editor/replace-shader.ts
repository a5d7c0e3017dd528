import type { EditOp } from '@printshop/contract';

export type Replacement = Extract<EditOp, { op: 'replace' }>;

/**
 * The server's replace-color.ts, as SkSL. A test holds the two together.
 * Coordinates are the picture's pixels, and colors are in 8-bit steps, not premultiplied.
 */
export const REPLACE_SHADER = `
uniform shader picture;
uniform float3 oldColor;
uniform float3 newColor;
uniform float clears;
uniform float limit;

float4 colorAt(float2 place) {
  float4 color = picture.eval(place);
  return floor(255 * float4(color.rgb / max(color.a, 0.001), color.a) + 0.5);
}

float squared(float4 color) {
  return dot(color.rgb - oldColor, color.rgb - oldColor);
}

float4 unblend(float2 place, float4 color) {
  bool touches = false;
  float4 ink = color;
  for (int index = 0; index < 8; index++) {
    float reach = (mod(float(index), 2) > 0.5 ? 1 : -1) * (mod(float(index), 4) > 1.5 ? 2 : 1);
    float4 other = colorAt(place + (index < 4 ? float2(reach, 0) : float2(0, reach)));
    if (other.a >= 8) {
      if (squared(other) <= limit) touches = true;
      else if (squared(other) > squared(ink)) ink = other;
    }
  }
  float along = dot(color.rgb - oldColor, ink.rgb - oldColor) / squared(ink);
  if (!touches || along <= 0 || squared(color) - along * along * squared(ink) > 24 * 24) return color;
  return clears > 0 ? float4(ink.rgb, along * color.a) : float4(mix(newColor, ink.rgb, along), color.a);
}

half4 main(float2 position) {
  float2 place = floor(position) + 0.5;
  float4 color = colorAt(place);
  color = squared(color) <= limit ? float4(newColor, (1 - clears) * color.a) : unblend(place, color);
  return half4(color.rgb * color.a / 255, color.a) / 255;
}`;

const channels = (hex: string): number[] => [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16));

/** In the order that the shader declares them. */
export const replaceUniforms = ({ from, to, tol }: Replacement): Record<string, number | number[]> => ({
  oldColor: channels(from),
  newColor: channels(to === 'transparent' ? from : to),
  clears: to === 'transparent' ? 1 : 0,
  limit: 3 * (2.55 * tol) ** 2 + 0.5,
});
