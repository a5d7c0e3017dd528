import {
  AlphaType,
  Canvas,
  ColorType,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Rect,
  Shader,
  Skia,
  useImage,
} from '@shopify/react-native-skia';
import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '../../ui';
import { REPLACE_SHADER, type Replacement, replaceUniforms } from './replace-shader';
import type { Frame, Spot } from './use-viewport';

const effect = Skia.RuntimeEffect.Make(REPLACE_SHADER);
const NEAREST = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

export interface Eyedropper {
  /** As #RRGGBB. Undefined on clear film. */
  colorAt(spot: Spot): string | undefined;
}

interface Props {
  url: string;
  frame: Frame;
  replacement: Replacement | undefined;
  /** Shown until the picture has loaded, and while nothing is replaced. */
  plain: ReactElement;
  eyedropper: Ref<Eyedropper>;
}

/** The canvas stays the size of the stage at any zoom, since a very large one crashes iOS. */
export default function ReplacePreview({ url, frame, replacement, plain, eyedropper }: Props): ReactElement {
  const image = useImage(absoluteUrl(url));
  useImperativeHandle(eyedropper, () => ({
    colorAt({ x, y }) {
      const pixel = image?.readPixels(Math.floor(x * image.width()), Math.floor(y * image.height()), {
        width: 1,
        height: 1,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      });
      if (!pixel?.[3]) return undefined;
      return `#${Array.from(pixel.subarray(0, 3), (value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
    },
  }));
  if (!image || !effect || !replacement) return plain;
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  return (
    <Canvas style={{ ...StyleSheet.absoluteFill }}>
      <Group
        transform={[
          { translateX: frame.left },
          { translateY: frame.top },
          { scale: frame.width / whole.width },
        ]}
      >
        <Rect {...whole}>
          <Shader source={effect} uniforms={replaceUniforms(replacement)}>
            <ImageShader image={image} fit="fill" rect={whole} tx="clamp" ty="clamp" sampling={NEAREST} />
          </Shader>
        </Rect>
      </Group>
    </Canvas>
  );
}
