import { formatSize, MAX_LENGTH_IN, MIN_WIDTH_IN, roundIn, sizeProblem } from '@printshop/core';
import { type ReactElement, useState } from 'react';
import { Box, Button, Notice, NumberField, Sheet } from '../../ui';
import { movedBy, type Piece, resizedTo, turnedTo } from './pieces';
import { describeFault } from './track-faults';
import type { SheetEditor } from './use-sheet-editor';

/** Everything that dragging does, as numbers. Places are measured to the edge of the ink. */
export function PieceMeasures({
  editor,
  piece,
  onClose,
}: {
  editor: SheetEditor;
  piece: Piece;
  onClose: () => void;
}): ReactElement {
  const [typed, setTyped] = useState<Partial<Record<'widthIn' | 'rotationDeg' | 'leftIn' | 'topIn', number>>>(
    {},
  );
  const {
    widthIn = piece.size.widthIn,
    rotationDeg = piece.placement.rotationDeg,
    leftIn = piece.box.left,
    topIn = piece.box.top,
  } = typed;
  const shaped = turnedTo(resizedTo(piece, Math.max(MIN_WIDTH_IN, widthIn)), rotationDeg);
  const edited = movedBy(shaped, leftIn - shaped.box.left, topIn - shaped.box.top);
  const problem = sizeProblem({ ...edited.size, widthIn }, MAX_LENGTH_IN);
  const conflicts = editor.faults.probe(edited, piece);

  const field = (name: keyof typeof typed, label: string, value: number, unit = 'in'): ReactElement => (
    <Box grow>
      <NumberField
        label={label}
        unit={unit}
        decimals={2}
        value={roundIn(value)}
        onChange={(number) => setTyped({ ...typed, [name]: number })}
      />
    </Box>
  );
  function apply(): void {
    editor.replace(piece, edited);
    onClose();
  }
  return (
    <Sheet
      title={piece.design.name}
      holdsInput
      onClose={onClose}
      footer={<Button kind="primary" label="Apply" disabled={problem !== null} onPress={apply} />}
    >
      <Box row gap={12}>
        {field('widthIn', 'Width', widthIn)}
        {field('rotationDeg', 'Turn', rotationDeg, '°')}
      </Box>
      <Box row gap={12}>
        {field('leftIn', 'From the left', leftIn)}
        {field('topIn', 'From the top', topIn)}
      </Box>
      {problem ? (
        <Notice tone="error" message={problem} />
      ) : conflicts.isOverhanging || conflicts.overlapping.length > 0 ? (
        <Notice tone="warning" message={`There it ${describeFault(conflicts)}.`} />
      ) : (
        <Notice tone="success" message={`At ${formatSize(edited.size)} it fits there.`} />
      )}
    </Sheet>
  );
}
