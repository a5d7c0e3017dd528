import type { SheetDesign } from '@printshop/contract';
import { SHEET_GAP_IN } from '@printshop/core';
import type { Outline } from '@printshop/nesting/check';
import {
  Canvas,
  createPicture,
  DashPathEffect,
  FilterMode,
  Group,
  Image,
  LinearGradient,
  MipmapMode,
  Path,
  Picture,
  Rect,
  type SkImage,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl, PIGMENT, useColors } from '../../ui';
import type { Camera } from './camera';
import type { Drag } from './drag-step';
import type { Piece } from './pieces';
import type { SheetEditor } from './use-sheet-editor';

/** Past this many, thumbnails stand in for previews, which take 6 MB each once decoded. */
const MAX_PREVIEWS = 24;
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const HATCH_PT = 6;

type Images = Record<string, SkImage | undefined>;

function useImages(designs: Map<string, SheetDesign>): Images {
  const [images, setImages] = useState<Images>({});
  const asked = useRef(new Set<string>());
  useEffect(() => {
    for (const { id, previewUrl, thumbUrl } of designs.values()) {
      if (asked.current.has(id)) continue;
      asked.current.add(id);
      Skia.Data.fromURI(absoluteUrl(designs.size > MAX_PREVIEWS ? thumbUrl : previewUrl)).then(
        (data) =>
          setImages((loaded) => ({ ...loaded, [id]: Skia.Image.MakeImageFromEncoded(data) ?? undefined })),
        () => asked.current.delete(id),
      );
    }
  }, [designs]);
  return images;
}

const ring = (points: Outline): string => `M${points.map(([x, y]) => `${x} ${y}`).join('L')}Z`;

/** In inches, with the print file's own transform. A piece whose picture has not arrived shows as its shape. */
function recordPieces(pieces: Piece[], images: Images): SkPicture {
  const shade = Skia.Paint();
  shade.setColor(Skia.Color(PIGMENT.silver));
  return createPicture((canvas) => {
    for (const { placement, size, points } of pieces) {
      const image = images[placement.artworkId];
      if (!image) {
        canvas.drawPath(
          Skia.Path.Polygon(
            points.map(([x, y]) => ({ x, y })),
            true,
          ),
          shade,
        );
        continue;
      }
      canvas.save();
      canvas.translate(placement.xIn, placement.yIn);
      canvas.rotate(placement.rotationDeg, 0, 0);
      const from = { x: 0, y: 0, width: image.width(), height: image.height() };
      const to = { x: 0, y: 0, width: size.widthIn, height: size.heightIn };
      canvas.drawImageRectOptions(image, from, to, SAMPLING.filter, SAMPLING.mipmap);
      canvas.restore();
    }
  });
}

function Hatching({ pieces, pointIn }: { pieces: Piece[]; pointIn: number }): ReactElement | null {
  const path = useMemo(
    () => Skia.Path.MakeFromSVGString(pieces.map(({ points }) => ring(points)).join('')),
    [pieces],
  );
  if (!path || pieces.length === 0) return null;
  const [stripe, between] = [`${PIGMENT.magenta}CC`, `${PIGMENT.white}55`];
  return (
    <>
      <Path path={path}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: HATCH_PT * pointIn, y: HATCH_PT * pointIn }}
          colors={[stripe, stripe, between, between]}
          positions={[0, 0.35, 0.35, 1]}
          mode="repeat"
        />
      </Path>
      <Path path={path} style="stroke" strokeWidth={2 * pointIn} color={PIGMENT.magenta} />
    </>
  );
}

interface Props {
  editor: SheetEditor;
  camera: Camera;
  drag: Drag | undefined;
}

/** The canvas is the size of the view, whatever the sheet's. What a drag leaves still is recorded once. */
export function FilmDrawing({ editor, camera, drag }: Props): ReactElement {
  const colors = useColors();
  const { page, faults } = editor;
  const { widthIn, heightIn } = page.size;
  const images = useImages(editor.designs.byId);
  const lifted = drag?.original;
  const still = useMemo(
    () =>
      recordPieces(
        page.pieces.filter((piece) => piece !== lifted),
        images,
      ),
    [page.pieces, lifted, images],
  );
  const faulty = useMemo(
    () =>
      [...faults.byPiece].flatMap(([piece, { isOverhanging, overlapping }]) =>
        piece !== lifted && (isOverhanging || overlapping.some((other) => other !== lifted)) ? [piece] : [],
      ),
    [faults, lifted],
  );
  const grid = useMemo(() => {
    const inches = (lengthIn: number): number[] =>
      Array.from({ length: Math.ceil(lengthIn) - 1 }, (_, index) => index + 1);
    return `M0 0${inches(widthIn)
      .map((x) => `M${x} 0V${heightIn}`)
      .join('')}${inches(heightIn)
      .map((y) => `M0 ${y}H${widthIn}`)
      .join('')}`;
  }, [widthIn, heightIn]);

  const pointIn = 1 / camera.ptPerIn;
  const line = { style: 'stroke', strokeWidth: pointIn } as const;
  const film = { x: 0, y: 0, width: widthIn, height: heightIn };
  const framed = drag?.piece ?? editor.selected;
  const isClashing = drag && (drag.conflicts.isOverhanging || drag.conflicts.overlapping.length > 0);
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb" pointerEvents="none">
      <Group transform={[{ translateX: camera.x }, { translateY: camera.y }, { scale: camera.ptPerIn }]}>
        {/* A mid gray in both themes, so that white ink and black ink both show. */}
        <Rect {...film} color={PIGMENT.white} />
        <Rect {...film} color={PIGMENT.silver} opacity={0.55} />
        <Path path={grid} {...line} color={PIGMENT.white} opacity={camera.ptPerIn > 5 ? 0.35 : 0} />
        <Rect {...film} {...line} color={colors.inputBorder} />
        <Rect
          x={SHEET_GAP_IN}
          y={SHEET_GAP_IN}
          width={widthIn - 2 * SHEET_GAP_IN}
          height={heightIn - 2 * SHEET_GAP_IN}
          {...line}
          color={PIGMENT.navy}
          opacity={0.35}
        >
          <DashPathEffect intervals={[4 * pointIn, 4 * pointIn]} />
        </Rect>
        <Picture picture={still} />
        {drag && (
          <Group
            transform={[
              { translateX: drag.piece.placement.xIn },
              { translateY: drag.piece.placement.yIn },
              { rotate: (drag.piece.placement.rotationDeg * Math.PI) / 180 },
            ]}
          >
            <Image
              image={images[drag.piece.design.id] ?? null}
              fit="fill"
              x={0}
              y={0}
              width={drag.piece.size.widthIn}
              height={drag.piece.size.heightIn}
              sampling={SAMPLING}
            />
          </Group>
        )}
        <Hatching pieces={faulty} pointIn={pointIn} />
        {isClashing && <Hatching pieces={[drag.piece, ...drag.conflicts.overlapping]} pointIn={pointIn} />}
        {drag?.guideXIn !== undefined && (
          <Path path={`M${drag.guideXIn} 0V${heightIn}`} {...line} color={PIGMENT.cyan} />
        )}
        {drag?.guideYIn !== undefined && (
          <Path path={`M0 ${drag.guideYIn}H${widthIn}`} {...line} color={PIGMENT.cyan} />
        )}
        {framed && (
          <>
            <Path path={ring(framed.points)} {...line} color={PIGMENT.navy} opacity={0.6} />
            <Rect
              x={framed.box.left}
              y={framed.box.top}
              width={framed.box.right - framed.box.left}
              height={framed.box.bottom - framed.box.top}
              style="stroke"
              strokeWidth={2 * pointIn}
              color={PIGMENT.cyan}
            />
          </>
        )}
      </Group>
    </Canvas>
  );
}
