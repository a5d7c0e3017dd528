import type { CartLine, LineChoice } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { useAction } from '../data/api';
import { Notice } from '../ui';
import { ArtworkPicker } from './ArtworkPicker';
import { BlankReplacement, type ReplacementProps } from './BlankReplacement';
import { UploadButton } from './UploadButton';

function ArtworkReplacement({ onPick, onClose }: ReplacementProps): ReactElement {
  const pick = ({ id }: { id: string }): void => onPick({ artworkId: id });
  return (
    <ArtworkPicker
      onPick={pick}
      onClose={onClose}
      footer={<UploadButton label="Upload new artwork" onUploaded={pick} />}
    />
  );
}

/** Says why a cart line blocks checkout, and swaps its artwork or blank in place, keeping size and quantity. */
export function LineProblems({ line }: { line: CartLine }): ReactElement {
  const [update, { error, isRunning }] = useAction('updateCartLine');
  const [isReplacing, setReplacing] = useState(false);
  const isBlank = line.kind === 'blank';
  const Replacement = isBlank ? BlankReplacement : ArtworkReplacement;
  const action = {
    label: isBlank ? 'Replace item' : 'Replace artwork',
    busy: isRunning,
    onPress: () => setReplacing(true),
  };
  function replace(changes: Partial<LineChoice>): void {
    setReplacing(false);
    update({ id: line.id, ...changes }).catch(() => undefined);
  }
  return (
    <>
      {line.problems.map(({ code, message }) => {
        const isMissing = code === 'artwork_missing' && !line.gangSheetId;
        return (
          <Notice
            key={code}
            tone="error"
            message={message}
            action={isBlank || isMissing ? action : undefined}
          />
        );
      })}
      {error && line.problems.length > 0 && (
        <Notice tone="error" title="Not replaced" message={error.message} />
      )}
      {isReplacing && <Replacement line={line} onPick={replace} onClose={() => setReplacing(false)} />}
    </>
  );
}
