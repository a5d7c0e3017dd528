import type { Failure } from '@printshop/client';
import type { Input, SavedSheet } from '@printshop/contract';
import { useRef } from 'react';
import { useAction } from './api';

export type SheetToSave = Input<'saveGangSheet'>;

export interface SheetOrdering {
  save(sheets: SheetToSave[]): Promise<SavedSheet[]>;
  /** Saves the sheets and puts them in the cart. With `lineId`, the first takes that line's place. */
  order(sheets: SheetToSave[], quantity: number, lineId?: string): Promise<void>;
  isRunning: boolean;
  error: Failure | undefined;
}

export function useSheetOrdering(): SheetOrdering {
  const [saveOne, saving] = useAction('saveGangSheet');
  const [addLines, adding] = useAction('addCartLines');
  const [updateLine, updating] = useAction('updateCartLine');
  // What was last saved in each place. An unchanged sheet is not saved twice, and a changed one replaces it.
  const saved = useRef<{ layout: string; sheet: SavedSheet }[]>([]);

  async function save(sheets: SheetToSave[]): Promise<SavedSheet[]> {
    const results: SavedSheet[] = [];
    for (const [index, input] of sheets.entries()) {
      const [layout, earlier] = [JSON.stringify(input), saved.current[index]];
      const sheet =
        earlier?.layout === layout
          ? earlier.sheet
          : await saveOne({ ...input, replacesId: earlier?.sheet.id ?? input.replacesId });
      saved.current[index] = { layout, sheet };
      results.push(sheet);
    }
    return results;
  }

  async function order(sheets: SheetToSave[], quantity: number, lineId?: string): Promise<void> {
    const lines = (await save(sheets)).map(({ id }) => ({
      kind: 'transfer' as const,
      gangSheetId: id,
      quantity,
    }));
    const replacement = lineId && lines.shift();
    if (lineId && replacement) await updateLine({ ...replacement, id: lineId });
    if (lines.length > 0) await addLines({ lines });
    saved.current = [];
  }

  const states = [saving, adding, updating];
  return {
    save,
    order,
    isRunning: states.some((state) => state.isRunning),
    error: states.find((state) => state.error)?.error,
  };
}
