import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';
import { expect, test } from 'vitest';
import { replaceColor } from '../../../packages/imaging/src/edits/replace-color';
import { REPLACE_SHADER, replaceUniforms } from '../../mobile/src/features/editor/replace-shader';
import { drawn, RING } from './sample-artwork';

const SIDE = 96;
const ART = `<linearGradient id="g"><stop stop-color="#fff"/><stop offset="1" stop-color="#FFC20E"/></linearGradient>
  <rect width="1000" height="750" fill="url(#g)"/>${RING}`;

test.each([
  { from: '#FFFFFF', to: '#000000', tol: 20 },
  { from: '#FFFFFF', to: 'transparent', tol: 35 },
  { from: '#14224F', to: '#00843D', tol: 5 },
  { from: '#D7182A', to: '#FFFFFF', tol: 100 },
])("the Editor's shader shows what the server saves: %j", async (settings) => {
  const op = { op: 'replace', ...settings };
  const kit = await loadCanvasKit();
  const data = await drawn(ART, SIDE).raw().toBuffer();
  const info = {
    width: SIDE,
    height: SIDE,
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Unpremul,
    colorSpace: kit.ColorSpace.SRGB,
  };
  const picture = kit
    .MakeImage(info, data, 4 * SIDE)
    .makeShaderOptions(kit.TileMode.Clamp, kit.TileMode.Clamp, kit.FilterMode.Nearest, kit.MipmapMode.None);
  const paint = new kit.Paint();
  paint.setShader(
    kit.RuntimeEffect.Make(REPLACE_SHADER).makeShaderWithChildren(Object.values(replaceUniforms(op)).flat(), [
      picture,
    ]),
  );
  const canvas = kit.MakeSurface(SIDE, SIDE).getCanvas();
  canvas.clear(kit.TRANSPARENT);
  canvas.drawPaint(paint);
  const shown = canvas.readPixels(0, 0, { ...info, alphaType: kit.AlphaType.Premul });

  const before = Buffer.from(data);
  replaceColor({ data, width: SIDE, height: SIDE }, op);
  expect(data.equals(before)).toBe(false);
  const saved = data.map((value, at) =>
    at % 4 === 3 ? value : Math.round((value * data[at - (at % 4) + 3]) / 255),
  );
  expect(Math.max(...saved.map((value, at) => Math.abs(value - shown[at])))).toBeLessThanOrEqual(3);
});
