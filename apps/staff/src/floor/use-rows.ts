import { useState } from 'react';
import { useKeys } from '../parts/use-keys';

export interface Rows<Row> {
  cursor: Row | undefined;
  selected: Row[];
  isSelected(row: Row): boolean;
  isAllSelected: boolean;
  toggle(row: Row): void;
  toggleAll(): void;
  /** For the row's `tr`. */
  rowProps(row: Row): object;
}

const reveal = (row: HTMLElement | null): void => void row?.scrollIntoView({ block: 'nearest' });

/** A keyboard cursor and a selection that follow their rows while a live list changes under them. */
export function useRows<Row extends { id: string }>(rows: Row[], open?: (row: Row) => unknown): Rows<Row> {
  const [place, setPlace] = useState<{ id?: string; index: number }>({ index: 0 });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const foundAt = rows.findIndex(({ id }) => id === place.id);
  const index = foundAt >= 0 ? foundAt : Math.min(place.index, rows.length - 1);
  const cursor = rows[index];
  const isSelected = (row: Row): boolean => selectedIds.includes(row.id);
  const selected = rows.filter(isSelected);
  const isAllSelected = rows.length > 0 && selected.length === rows.length;

  const goTo = (to: number): void => rows[to] && setPlace({ id: rows[to].id, index: to });
  const toggle = (row: Row): void =>
    setSelectedIds((ids) => (ids.includes(row.id) ? ids.filter((id) => id !== row.id) : [...ids, row.id]));
  const toggleAll = (): void => setSelectedIds(isAllSelected ? [] : rows.map((row) => row.id));
  useKeys({
    j: () => goTo(index + 1),
    ArrowDown: () => goTo(index + 1),
    k: () => goTo(index - 1),
    ArrowUp: () => goTo(index - 1),
    x: () => cursor && toggle(cursor),
    a: toggleAll,
    Enter: cursor && open && (() => open(cursor)),
  });

  return {
    cursor,
    selected,
    isSelected,
    isAllSelected,
    toggle,
    toggleAll,
    rowProps: (row) => ({
      'data-cursor': row === cursor || undefined,
      'aria-selected': isSelected(row),
      ref: row === cursor && place.id ? reveal : undefined,
      onClick: () => goTo(rows.indexOf(row)),
    }),
  };
}
