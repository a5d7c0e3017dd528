import { skipToken } from '@printshop/client';
import type { CartLine, LineChoice } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import { type ReactElement, useState } from 'react';
import { useAction, useQuery } from '../data/api';
import { useNavigate } from '../data/navigation';
import { Box, Button, Chip, ListRow, Notice, Sheet, Text } from '../ui';
import { ArtworkPicker } from './ArtworkPicker';
import { Pending } from './Pending';
import { UploadButton } from './UploadButton';

interface ReplacementProps {
  line: CartLine;
  onPick: (changes: Partial<LineChoice>) => void;
  onClose: () => void;
}

/** The same product's other colors and sizes that have enough stock, or else the way to similar products. */
function BlankReplacement({ line, onPick, onClose }: ReplacementProps): ReactElement {
  const navigation = useNavigate();
  const query = useQuery('getProduct', line.productId ? { id: line.productId } : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const product = query.data;
  const [chosenColor, setColor] = useState<string>();
  const available =
    product?.variants.filter(({ sku, stock }) => sku !== line.sku && (stock ?? Infinity) >= line.quantity) ??
    [];
  const colors = [...new Set(available.map((variant) => variant.color))];
  const color = chosenColor ?? colors.find((name) => line.detail.startsWith(`${name} ·`)) ?? colors[0];
  function browse(): void {
    onClose();
    navigation.push('Catalog', {
      department: product?.kind === 'hardGood' ? 'hard-goods' : 'apparel',
      style: product?.style,
    });
  }
  return (
    <Sheet
      title={`Replace ${line.title}`}
      onClose={onClose}
      footer={<Button label="Browse similar items" onPress={browse} />}
    >
      {line.productId !== undefined && !product ? (
        <Pending of={[query]} heights={[48, 160]} />
      ) : (
        <Text tone="secondary">
          {color ? `These can fill your ${line.quantity}.` : 'No other color or size can fill this line.'}
        </Text>
      )}
      <Box row wrap style={{ columnGap: 8 }}>
        {colors.map((name) => (
          <Chip key={name} label={name} selected={name === color} onPress={() => setColor(name)} />
        ))}
      </Box>
      <Box>
        {available
          .filter((variant) => variant.color === color)
          .map(({ sku, size, priceCents }) => (
            <ListRow
              key={sku}
              label={`${color}, ${size}`}
              after={<Text figures>{formatCents(priceCents)}</Text>}
              onPress={() => onPick({ sku })}
            />
          ))}
      </Box>
    </Sheet>
  );
}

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
