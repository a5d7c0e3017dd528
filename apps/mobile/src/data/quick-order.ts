import { nanoid } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';
import { type DraftsState, useDraft } from './drafts';

const DRAFT_KEY = 'quick order rows';

export interface QuickRow {
  id: string;
  artworkId: string;
  /** Null until the customer sets one. */
  widthIn: number | null;
  quantity: number;
}

type RowsById = Record<string, QuickRow | null>;

export interface QuickRows {
  rows: QuickRow[];
  add(rows: (Pick<QuickRow, 'artworkId'> & Partial<Omit<QuickRow, 'id'>>)[]): void;
  /** Applies to the rows as they are now, so a slow fix undoes nothing that was typed meanwhile. */
  edit(ids: string[], changes: Partial<Omit<QuickRow, 'id'>>): void;
  remove(ids: string[]): void;
  clear(): void;
}

/** Each row is a field of the draft, so uploads that finish at any time add theirs without touching the rest. */
export function useQuickRows(): QuickRows {
  const store = useStore<{ drafts: DraftsState }>();
  const [byId, change, clear] = useDraft<RowsById>(DRAFT_KEY, {});
  const put = (rows: QuickRow[]): void => change(Object.fromEntries(rows.map((row) => [row.id, row])));
  return {
    rows: Object.values(byId).flatMap((row) => row ?? []),
    add: (rows) => put(rows.map((row) => ({ id: `row ${nanoid()}`, widthIn: null, quantity: 1, ...row }))),
    edit(ids, changes) {
      const current = (store.getState().drafts[DRAFT_KEY] ?? {}) as RowsById;
      put(ids.flatMap((id) => current[id] ?? []).map((row) => ({ ...row, ...changes })));
    },
    remove: (ids) => change(Object.fromEntries(ids.map((id) => [id, null]))),
    clear,
  };
}
