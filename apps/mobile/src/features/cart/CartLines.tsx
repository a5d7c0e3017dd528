import { type CartLine, MAX_QUANTITY } from '@printshop/contract';
import { formatCents, groupPairs } from '@printshop/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';
import { useAction, useQuery } from '../../data/api';
import { useNavigate } from '../../data/navigation';
import { Box, IconButton, Notice, Stepper, Text, Thumb } from '../../ui';
import { BlankReplacement } from '../../widgets/BlankReplacement';
import { LineProblems } from '../../widgets/LineProblems';
import { ReorderChanges } from '../../widgets/ReorderChanges';
import { JobCard } from './JobCard';
import { PairCard } from './PairCard';

const SAVE_AFTER_MS = 350;

function CartLineRows({ line, onRemove }: { line: CartLine; onRemove?: () => void }): ReactElement {
  const { id, title } = line;
  const navigation = useNavigate();
  const [update, updating] = useAction('updateCartLine');
  const [remove, removing] = useAction('removeCartLine');
  const type =
    useQuery('listTransferProducts').data?.items.find((product) => product.id === line.transferProductId)
      ?.type ?? 'dtf';
  const error = updating.error ?? removing.error;

  // What the customer is typing shows at once, and is saved when they pause.
  const [typed, setTyped] = useState<number>();
  useEffect(() => {
    if (!typed) return undefined;
    const timer = setTimeout(
      () => update({ id, quantity: typed }).catch(() => setTyped(undefined)),
      SAVE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [typed, id, update]);
  if (typed === line.quantity && !updating.isRunning) setTyped(undefined);

  const [isChanging, setChanging] = useState(false);
  function edit(): void {
    if (line.kind === 'blank') setChanging(true);
    else if (line.gangSheetId) navigation.push('SheetBuilder', { sheetId: line.gangSheetId, lineId: id });
    else navigation.push('Builder', { type, lineId: id });
  }

  return (
    <>
      <Box row align="flex-start" gap={12}>
        <Thumb url={line.thumbUrl} size={72} />
        <Box grow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {line.detail}
          </Text>
          <Box row wrap justify="space-between" style={{ columnGap: 8 }}>
            <Text variant="caption" tone="secondary" figures>
              {formatCents(line.unitPriceCents)} each
            </Text>
            <Text variant="strong" figures>
              {formatCents(line.totalCents)}
            </Text>
          </Box>
        </Box>
      </Box>
      <LineProblems line={line} />
      {error && <Notice tone="error" message={error.message} />}
      <Box row>
        <Box grow>
          <Stepper
            label={`Quantity of ${title}`}
            value={typed ?? line.quantity}
            max={MAX_QUANTITY}
            onChange={setTyped}
          />
        </Box>
        <IconButton label={`Edit ${title}`} icon={Pencil} onPress={edit} />
        <IconButton
          label={`Remove ${title}`}
          icon={Trash}
          disabled={removing.isRunning}
          onPress={onRemove ?? (() => remove({ id }).catch(() => undefined))}
        />
      </Box>
      {isChanging && (
        <BlankReplacement
          line={line}
          onPick={(changes) => {
            setChanging(false);
            update({ id, ...changes }).catch(() => undefined);
          }}
          onClose={() => setChanging(false)}
        />
      )}
    </>
  );
}

export function CartLines({ lines }: { lines: CartLine[] }): ReactElement {
  return (
    <Box gap={12}>
      <ReorderChanges lines={lines} />
      {groupPairs(lines).map((group) => {
        const [{ id, job }] = group;
        return job ? (
          <JobCard key={id} job={job} lines={group} />
        ) : (
          <PairCard
            key={id}
            lines={group}
            renderLine={(line, onRemove) => <CartLineRows line={line} onRemove={onRemove} />}
          />
        );
      })}
    </Box>
  );
}
