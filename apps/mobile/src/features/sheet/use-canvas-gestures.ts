import { useRef, useState } from 'react';
import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { WheelTurn } from '../../platform/types';
import { type Camera, fitCamera, handlesOf, keptInView, toSheet, type Viewport, zoomed } from './camera';
import { type Drag, dragStep, type Grab } from './drag-step';
import { pieceAt } from './pieces';
import type { SheetEditor } from './use-sheet-editor';

/** Half of a 44-point target. */
const HANDLE_REACH_PT = 22;
const PIECE_REACH_PT = 6;
const SNAP_PT = 7;
const TAP_SLOP_PT = 4;
const MAX_WHEEL_STEP_PT = 25;

export interface CanvasGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  camera: Camera;
  drag: Drag | undefined;
  onWheel(turn: WheelTurn): void;
  zoomBy(factor: number): void;
  /** Switches between the film's width and the whole sheet. */
  fit(): void;
}

/** Runs on the JavaScript thread, where the collision checker is. */
export function useCanvasGestures(editor: SheetEditor, view: Viewport, isSnapping: boolean): CanvasGestures {
  const { size: sheet, pieces, usedIn } = editor.page;
  const reach = { widthIn: sheet.widthIn, heightIn: Math.max(sheet.heightIn, usedIn) };
  const [fitted, whole] = [fitCamera(view, sheet), fitCamera(view, sheet, reach.heightIn)];
  const [moved, setMoved] = useState<Camera>();
  const [drag, setDrag] = useState<Drag>();
  const held = useRef<{ grab: Grab; last?: Drag }>(undefined);
  const camera = moved ? keptInView(moved, view, reach) : fitted;

  const steer = (step: (from: Camera) => Camera): void =>
    setMoved((from) => keptInView(step(from ?? fitted), view, reach));
  const panBy = (x: number, y: number): void => steer((from) => ({ ...from, x: from.x + x, y: from.y + y }));
  const zoomAt = (factor: number, x: number, y: number): void =>
    steer((from) => zoomed(from, factor, [x, y], whole.ptPerIn * 0.8));
  const under = (x: number, y: number) =>
    pieceAt(pieces, toSheet(camera, x, y), PIECE_REACH_PT / camera.ptPerIn);

  /** A finger moves only the selected piece, so that a full sheet can still be scrolled. A mouse moves any. */
  function grabAt(x: number, y: number, isFinger: boolean): Grab | undefined {
    const { selected } = editor;
    const from = toSheet(camera, x, y);
    if (selected) {
      if (pieceAt([selected], from, 0) && (isFinger || under(x, y) === selected))
        return { kind: 'move', piece: selected, from };
      const handle = handlesOf(camera, view, selected.box).find(
        ({ at }) => Math.hypot(at[0] - x, at[1] - y) <= HANDLE_REACH_PT,
      );
      if (handle) return { kind: handle.kind, piece: selected, from };
    }
    const piece = under(x, y);
    return piece && (!isFinger || piece === selected) ? { kind: 'move', piece, from } : undefined;
  }
  function release(): void {
    held.current = undefined;
    setDrag(undefined);
  }

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: TAP_SLOP_PT,
    averageTouches: true,
    onBegin: ({ x, y, pointerType }) => {
      const grab = grabAt(x, y, pointerType === PointerType.TOUCH);
      held.current = grab && { grab };
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) release();
      const grab = held.current?.grab;
      if (!grab) return panBy(changeX, changeY);
      const snapIn = isSnapping ? SNAP_PT / camera.ptPerIn : 0;
      const last = dragStep(grab, toSheet(camera, x, y), { sheet, pieces, faults: editor.faults, snapIn });
      held.current = { grab, last };
      setDrag(last);
    },
    onFinalize: ({ canceled }) => {
      const last = held.current?.last;
      if (last && !canceled) editor.replace(last.original, last.piece);
      release();
    },
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, focalX, focalY),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: TAP_SLOP_PT,
    onActivate: ({ x, y }) => editor.select(under(x, y)),
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch, tap),
    camera,
    drag,
    onWheel({ x, y, deltaX, deltaY, isZoom }) {
      if (!isZoom) return panBy(-deltaX, -deltaY);
      // A trackpad's pinch comes in small steps, and a mouse's notch in one large one.
      zoomAt(Math.exp(-Math.sign(deltaY) * Math.min(Math.abs(deltaY), MAX_WHEEL_STEP_PT) * 0.01), x, y);
    },
    zoomBy: (factor) => zoomAt(factor, view.width / 2, view.height / 2),
    fit: () => setMoved(moved ? undefined : whole),
  };
}
