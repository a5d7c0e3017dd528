import { useLocalStorage } from '@mantine/hooks';
import type { RunCut } from '@printshop/contract';

export const CUT_LABELS: Record<RunCut, string> = { straight: 'Straight cuts', tight: 'Tight nesting' };

/** The operator's choice for new runs, remembered on this computer. */
export function useCut(): [RunCut, (cut: RunCut) => void] {
  const [cut, setCut] = useLocalStorage<RunCut>({
    key: 'run-cut',
    defaultValue: 'straight',
    getInitialValueInEffect: false,
  });
  return [cut, setCut];
}
