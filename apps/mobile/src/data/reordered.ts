import type { ReorderedLine } from '@printshop/contract';
import { useDraft } from './drafts';

/** The lines of the last reorder, so that the cart can say what has changed since they were bought. */
export function useReordered(): [ReorderedLine[], (lines: ReorderedLine[]) => void] {
  const [{ lines }, change] = useDraft('reordered', { lines: [] as ReorderedLine[] });
  return [lines, (next) => change({ lines: next })];
}
