import { type JobProblem, MAX_ROSTER_ROWS, type Reply, type RosterRow } from '@printshop/contract';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../data/api';
import { countOf } from '../../data/format';
import { filePicker } from '../../platform/file-picker';
import { Box, Button, Card, type Children, Divider, IconButton, Notice, Section, Tap, Text } from '../../ui';
import { ConfirmSheet } from '../../widgets/ConfirmSheet';
import { PasteSheet, RowSheet } from './roster-sheets';

const FIRST_ROWS = 4;
const MORE_ROWS = 50;

interface Props {
  roster: RosterRow[];
  /** Empty when there are no blanks. */
  sizes: string[];
  problems: JobProblem[];
  shownIndex: number;
  onShow: (index: number) => void;
  onChange: (roster: RosterRow[]) => void;
  /** The lettering's settings, shown once there is a roster. */
  children: Children;
}

export function RosterSection({
  roster,
  sizes,
  problems,
  shownIndex,
  onShow,
  onChange,
  children,
}: Props): ReactElement {
  const [sheet, setSheet] = useState<'paste' | 'clear' | number>();
  const [notes, setNotes] = useState<string[]>([]);
  const [listed, setListed] = useState(FIRST_ROWS);
  const [readFile, reading] = useAction('readRosterFile');
  const close = (): void => setSheet(undefined);

  function take(read: Reply<'readRosterFile'>): void {
    onChange(read.roster);
    setNotes(read.notes);
    close();
  }
  async function pickFile(): Promise<void> {
    const picked = await filePicker.pick('files', false);
    if (picked !== 'denied' && picked[0]) take(await readFile(undefined, { files: [picked[0].file] }));
  }
  function saveRow(index: number, row?: RosterRow): void {
    onChange([...roster.slice(0, index), ...(row ? [row] : []), ...roster.slice(index + 1)]);
    close();
  }

  const messages = new Map<number | undefined, string>();
  for (const { rosterIndex, message } of problems)
    messages.set(rosterIndex, [messages.get(rosterIndex), message].filter(Boolean).join('\n'));
  // Rows to fix come first.
  const rows = [...roster.entries()]
    .sort(([a], [b]) => Number(messages.has(b)) - Number(messages.has(a)))
    .slice(0, listed);
  const newRow = { row: (roster.at(-1)?.row ?? 0) + 1, name: '', number: '', size: '', quantity: 1 };
  const addRow = (label: string): ReactElement => (
    <Button
      kind="quiet"
      label={label}
      disabled={roster.length >= MAX_ROSTER_ROWS}
      onPress={() => setSheet(roster.length)}
    />
  );

  return (
    <Section
      title={roster.length > 0 ? `Names and numbers (${roster.length})` : 'Names and numbers'}
      action={
        roster.length > 0 ? (
          <Button kind="quiet" label="Clear" spokenAs="Clear the roster" onPress={() => setSheet('clear')} />
        ) : (
          addRow('Type one')
        )
      }
    >
      {roster.length === 0 ? (
        <>
          <Box row wrap gap={8}>
            <Button grow label="Paste roster" icon={ClipboardPaste} onPress={() => setSheet('paste')} />
            <Button
              grow
              label="CSV or XLSX"
              icon={FileSpreadsheet}
              busy={reading.isRunning}
              onPress={() => pickFile().catch(() => undefined)}
            />
          </Box>
          {reading.error && <Notice tone="error" message={reading.error.message} />}
          <Text variant="caption" tone="secondary">
            Each row becomes one transfer, name over number.
            {sizes.length > 0 && ' Its sizes fill in the grid below.'}
          </Text>
        </>
      ) : (
        <>
          {notes.length > 0 && <Notice tone="measure" message={notes.join('\n')} />}
          <Card pad={0} gap={0} style={{ overflow: 'hidden' }}>
            {rows.map(([index, { row, name, number, size, quantity }]) => (
              <Box key={index} fill={index === shownIndex ? 'well' : undefined}>
                <Box row style={{ paddingLeft: 16, paddingRight: 4 }}>
                  <Tap
                    row
                    grow
                    gap={12}
                    label={`Preview ${name} ${number}, ${size}`}
                    onPress={() => onShow(index)}
                  >
                    <Text variant="heading" figures style={{ minWidth: 32 }}>
                      {number}
                    </Text>
                    <Text grow>{name}</Text>
                    <Text tone="secondary" figures>
                      {[sizes.length > 0 && size, quantity > 1 && `× ${quantity}`].filter(Boolean).join(' ')}
                    </Text>
                  </Tap>
                  <IconButton
                    label={`Edit row ${row}`}
                    icon={Pencil}
                    tone={messages.has(index) ? 'error' : 'secondary'}
                    onPress={() => setSheet(index)}
                  />
                </Box>
                {messages.has(index) && (
                  <Text variant="caption" tone="error" style={{ paddingHorizontal: 16, paddingBottom: 8 }}>
                    {messages.get(index)}
                  </Text>
                )}
                <Divider />
              </Box>
            ))}
            <Box row wrap justify="space-between" padX={4}>
              {addRow('Add a row')}
              {roster.length > listed && (
                <Button
                  kind="quiet"
                  label={`Show ${countOf(Math.min(MORE_ROWS, roster.length - listed), 'more row')}`}
                  onPress={() => setListed(listed + MORE_ROWS)}
                />
              )}
            </Box>
          </Card>
          {children}
        </>
      )}
      {sheet === 'paste' && <PasteSheet onRead={take} onClose={close} />}
      {sheet === 'clear' && (
        <ConfirmSheet
          title="Clear the roster?"
          message={`This removes ${countOf(roster.length, 'row')}, with any corrections you made.`}
          action="Clear roster"
          onConfirm={async () => take({ roster: [], notes: [] })}
          onClose={close}
        />
      )}
      {typeof sheet === 'number' && (
        <RowSheet
          row={roster[sheet] ?? newRow}
          sizes={sizes}
          problem={messages.get(sheet)}
          onSave={(row) => saveRow(sheet, row)}
          onClose={close}
        />
      )}
    </Section>
  );
}
