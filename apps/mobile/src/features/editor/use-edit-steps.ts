import { toFailure } from '@printshop/client';
import type { Artwork, EditOp } from '@printshop/contract';
import { useState } from 'react';
import { useAction } from '../../data/api';
import { EDIT_CALL } from '../../widgets/use-preflight';

export type Mark = NonNullable<Extract<EditOp, { op: 'bgRemove' }>['marks']>[number];

interface Step {
  op: EditOp;
  source: Artwork;
  result: Artwork;
  isSaved: boolean;
}

/** Each action resolves to undefined when it failed, and `error` says why. */
export interface EditSteps {
  current: Artwork;
  last: Step | undefined;
  /** The latest result that is in the library. */
  saved: Artwork;
  running: EditOp['op'] | 'undo' | 'save' | undefined;
  error: string | undefined;
  apply(op: EditOp): Promise<Artwork | undefined>;
  /** Saves a version at once. */
  removeBackground(): Promise<Artwork | undefined>;
  /** Corrects the removal that was the last step. */
  mark(mark: Mark): Promise<Artwork | undefined>;
  undo(): Promise<unknown>;
  /** Forgets every step. Versions that were saved stay in the library. */
  startOver(): void;
  save(lastOp?: EditOp): Promise<Artwork | undefined>;
}

/** The server makes every step at full resolution, as a draft, so what is on show is what will print. */
export function useEditSteps(start: Artwork): EditSteps {
  const [steps, setSteps] = useState<Step[]>([]);
  const [{ running, error }, setState] = useState<Partial<Pick<EditSteps, 'running' | 'error'>>>({});
  const [createDraft] = useAction('createArtworkDraft');
  const [createVersion] = useAction('createArtworkVersion');
  const [saveDraft] = useAction('saveArtworkDraft');
  const [deleteVersion] = useAction('deleteArtwork');
  const last = steps.at(-1);
  const current = last?.result ?? start;

  async function run<Value>(
    name: EditSteps['running'],
    action: () => Promise<Value>,
  ): Promise<Value | undefined> {
    if (running) return undefined;
    setState({ running: name });
    try {
      const value = await action();
      setState({});
      return value;
    } catch (failure) {
      setState({ error: toFailure(failure).message });
      return undefined;
    }
  }

  const addStep = (op: EditOp, source: Artwork, isSaved: boolean): Promise<Artwork | undefined> =>
    run(op.op, async () => {
      const result = await (isSaved ? createVersion : createDraft)(
        { id: source.id, editOps: [op] },
        EDIT_CALL,
      );
      setSteps([...steps, { op, source, result, isSaved }]);
      return result;
    });

  return {
    current,
    last,
    saved: steps.filter(({ isSaved }) => isSaved).at(-1)?.result ?? start,
    running,
    error,
    apply: (op) => addStep(op, current, false),
    removeBackground: () => addStep({ op: 'bgRemove' }, current, true),
    mark: async (mark) =>
      last?.op.op === 'bgRemove'
        ? addStep({ op: 'bgRemove', marks: [...(last.op.marks ?? []), mark] }, last.source, false)
        : undefined,
    undo: () =>
      run('undo', async () => {
        if (last?.isSaved) await deleteVersion({ id: last.result.id });
        setSteps(steps.slice(0, -1));
      }),
    startOver: () => setSteps([]),
    save: (lastOp) =>
      run('save', () =>
        lastOp
          ? createVersion({ id: current.id, editOps: [lastOp] }, EDIT_CALL)
          : saveDraft({ id: current.id }),
      ),
  };
}
