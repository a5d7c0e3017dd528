import { type Failure, skipToken } from '@printshop/client';
import type { Artwork, Finding } from '@printshop/contract';
import { MIN_WIDTH_IN } from '@printshop/core';
import { useState } from 'react';
import { useAction, useQuery } from '../data/api';

/** Removing the background of a large photo can outlast an ordinary request. */
export const EDIT_CALL = { timeoutMs: 150_000 };

export interface PrintJob {
  artworkId: string | null | undefined;
  widthIn: number;
  finishId: string;
}

export interface Fixed {
  /** The new version. Absent when only the width changes. */
  artwork?: Artwork;
  widthIn: number;
}

export interface Preflight {
  /** Worst first. Empty for clean artwork, and until the first answer. */
  findings: Finding[];
  /** The finding whose fix is running. */
  fixing: Finding['code'] | undefined;
  /** Why the last fix failed. */
  error: Failure | undefined;
  /** The finding whose fix was tried last. */
  tried: Finding['code'] | undefined;
  /** Resolves to what should be ordered in place of the job, or to undefined when it failed. */
  applyFix(finding: Finding): Promise<Fixed | undefined>;
}

/** What would print badly in one design at one size. It is cheap enough for each row of a table. */
export function usePreflight({ artworkId: id, widthIn, finishId }: PrintJob): Preflight {
  const input = id && widthIn >= MIN_WIDTH_IN ? { id, widthIn, finishId } : skipToken;
  const check = useQuery('preflightArtwork', input, { refetchOnMountOrArgChange: 600 });
  const [createVersion, { error, isRunning }] = useAction('createArtworkVersion');
  const [tried, setTried] = useState<Finding['code']>();
  const fixing = isRunning ? tried : undefined;
  // While another width loads, the last findings stay up, but never those of another picture.
  const [checkedId, setCheckedId] = useState<string>();
  if (id && check.currentData && checkedId !== id) setCheckedId(id);
  return {
    findings: (check.currentData ?? (checkedId === id ? check.data : undefined))?.findings ?? [],
    fixing,
    error,
    tried,
    async applyFix({ code, fix }) {
      if (!id || !fix || fixing) return undefined;
      if (fix.editOps.length === 0) return { widthIn: fix.widthIn };
      setTried(code);
      const artwork = await createVersion({ id, editOps: fix.editOps }, EDIT_CALL).catch(() => undefined);
      return artwork && { artwork, widthIn: fix.widthIn };
    },
  };
}
