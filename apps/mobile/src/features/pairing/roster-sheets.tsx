import { type Reply, type RosterRow, rosterRow } from '@printshop/contract';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../data/api';
import { useDraft } from '../../data/drafts';
import { Button, Field, Notice, Sheet, Stepper } from '../../ui';
import { OptionChips } from './OptionChips';

interface PasteProps {
  onRead: (read: Reply<'readRosterText'>) => void;
  onClose: () => void;
}

export function PasteSheet({ onRead, onClose }: PasteProps): ReactElement {
  const [{ text }, change, drop] = useDraft('pasted roster', { text: '' });
  const [read, { isRunning, error }] = useAction('readRosterText');
  async function use(): Promise<void> {
    onRead(await read({ text }));
    drop();
  }
  return (
    <Sheet
      holdsInput
      title="Paste a roster"
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          label="Use this roster"
          disabled={!text.trim()}
          busy={isRunning}
          onPress={() => use().catch(() => undefined)}
        />
      }
    >
      <Field
        multiline
        autoFocus
        numberOfLines={8}
        label="Roster"
        hint="Copy the name, number and size columns from a spreadsheet, or type one person on each line."
        placeholder={'RIVERA 07 L\nCHEN 23 YM'}
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        error={error?.message}
        onChangeText={(typed) => change({ text: typed })}
      />
    </Sheet>
  );
}

interface RowProps {
  row: RosterRow;
  sizes: string[];
  problem: string | undefined;
  /** With nothing, to remove the row. */
  onSave: (row?: RosterRow) => void;
  onClose: () => void;
}

export function RowSheet({ row: saved, sizes, problem, onSave, onClose }: RowProps): ReactElement {
  const [row, setRow] = useState(saved);
  const change = (changes: Partial<RosterRow>): void => setRow({ ...row, ...changes });
  const { data, error } = rosterRow.safeParse(row);
  const errorOf = (field: string): string | undefined =>
    error?.issues.find(({ path }) => path[0] === field)?.message;
  return (
    <Sheet
      holdsInput
      title={`Row ${row.row}`}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="primary"
            label="Save row"
            disabled={!data || !(data.name || data.number)}
            onPress={() => onSave(data)}
          />
          <Button kind="quiet" label="Remove row" onPress={() => onSave()} />
        </>
      }
    >
      {problem !== undefined && <Notice tone="error" message={problem} />}
      <Field
        label="Name"
        autoCorrect={false}
        value={row.name}
        error={errorOf('name')}
        onChangeText={(name) => change({ name })}
      />
      <Field
        label="Number"
        inputMode="numeric"
        value={row.number}
        error={errorOf('number')}
        onChangeText={(number) => change({ number })}
      />
      {sizes.length > 1 && (
        <OptionChips
          label="Size"
          options={sizes.map((value) => ({ value, label: value }))}
          value={row.size}
          onChange={(size) => change({ size })}
        />
      )}
      <Stepper
        label="Copies"
        max={10_000}
        value={row.quantity}
        onChange={(quantity) => change({ quantity: Math.max(1, quantity) })}
      />
    </Sheet>
  );
}
