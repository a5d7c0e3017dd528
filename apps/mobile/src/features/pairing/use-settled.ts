import { useMemo } from 'react';
import { useDebounced } from '../../data/use-debounced';

const PAUSE_MS = 250;

/** A request as it was when typing last paused, and whether that is how it stands now. */
export function useSettled<Request extends object>(request: Request): [settled: Request, isCurrent: boolean] {
  const json = JSON.stringify(request);
  const settled = useDebounced(json, PAUSE_MS);
  return [useMemo(() => JSON.parse(settled) as Request, [settled]), settled === json];
}
