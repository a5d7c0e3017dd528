import { formatSize } from '@printshop/core';
import Copy from 'lucide-react-native/icons/copy';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Box, IconButton, Tap, Text, Thumb } from '../../ui';
import { type Piece, turnedTo } from './pieces';
import type { SheetEditor } from './use-sheet-editor';

interface Props {
  editor: SheetEditor;
  piece: Piece;
  /** In the list: its place there, and what is wrong with it. */
  listed?: { number: number; fault?: string };
  onMeasure: () => void;
}

export function PieceActions({ editor, piece, listed, onMeasure }: Props): ReactElement {
  const name = listed ? `${listed.number}. ${piece.design.name}` : piece.design.name;
  return (
    <Box row grow>
      <Tap
        label={`Size and position of ${name}`}
        onPress={onMeasure}
        row
        grow
        gap={8}
        padX={8}
        radius="small"
      >
        {listed && <Thumb url={piece.design.thumbUrl} size={36} />}
        <Box grow>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text
            variant="caption"
            tone={listed?.fault ? 'error' : 'measure'}
            figures
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {listed?.fault ?? formatSize(piece.size)}
          </Text>
        </Box>
      </Tap>
      <IconButton
        label={`Turn ${name}`}
        icon={RotateCwSquare}
        onPress={() => editor.replace(piece, turnedTo(piece, piece.placement.rotationDeg + 90))}
      />
      <IconButton label={`Duplicate ${name}`} icon={Copy} onPress={() => editor.addCopies(piece, 1)} />
      <IconButton label={`Delete ${name}`} icon={Trash} onPress={() => editor.remove([piece.placement])} />
    </Box>
  );
}
