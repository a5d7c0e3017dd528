import { type Failure, toFailure } from '@printshop/client';
import { useState } from 'react';
import { useAction } from '../../data/api';
import type { QuickRows } from '../../data/quick-order';
import { EDIT_CALL } from '../../widgets/use-preflight';
import type { TableRow } from './table-row';

export interface FixAll {
  run(rows: TableRow[]): Promise<void>;
  /** How many rows are still to be fixed. */
  left: number;
  error: Failure | undefined;
}

/** Takes each row's fixes worst first, and checks again after each, since one can cure or uncover another. */
export function useFixAll(finishId: string, edit: QuickRows['edit']): FixAll {
  const [preflight] = useAction('preflightArtwork');
  const [createVersion] = useAction('createArtworkVersion');
  const [left, setLeft] = useState(0);
  const [error, setError] = useState<Failure>();

  async function fixRow(rowId: string, id: string, widthIn: number, tried: string[]): Promise<void> {
    const { findings } = await preflight({ id, widthIn, finishId });
    const next = findings.find(({ code, fix }) => fix && !tried.includes(code));
    if (!next?.fix) return;
    const { editOps, widthIn: fixedIn } = next.fix;
    const artworkId = editOps.length > 0 ? (await createVersion({ id, editOps }, EDIT_CALL)).id : id;
    edit([rowId], { artworkId, widthIn: fixedIn });
    await fixRow(rowId, artworkId, fixedIn, [...tried, next.code]);
  }

  async function run(rows: TableRow[]): Promise<void> {
    setError(undefined);
    for (const [index, row] of rows.entries()) {
      setLeft(rows.length - index);
      await fixRow(row.id, row.artworkId, row.widthIn, []).catch((failure) => setError(toFailure(failure)));
    }
    setLeft(0);
  }
  return { run, left, error };
}
