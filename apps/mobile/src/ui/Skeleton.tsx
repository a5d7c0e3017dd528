import { type ReactElement, useEffect, useState } from 'react';
import { Box } from './Box';

const DELAY_MS = 200;

/** Blocks in the layout's own shape, shown only if the wait is long enough to notice. */
export function Skeleton({ heights, columns = 1 }: { heights: number[]; columns?: number }): ReactElement {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Box role="progressbar" aria-label="Loading" gap={12} style={{ opacity: isShown ? 1 : 0 }}>
      {heights.map((height, row) => (
        <Box key={row} row gap={12}>
          {Array.from({ length: columns }, (_, column) => (
            <Box key={column} grow fill="well" radius="card" style={{ height }} />
          ))}
        </Box>
      ))}
    </Box>
  );
}

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      fill="well"
      radius="round"
      style={{ height: 6, overflow: 'hidden' }}
    >
      <Box fill="measure" style={{ height: 6, width: `${percent}%` }} />
    </Box>
  );
}
