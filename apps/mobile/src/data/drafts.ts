import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

export type DraftsState = Record<string, object | undefined>;

export const drafts = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    changed(state, { payload }: PayloadAction<{ key: string; changes: object }>) {
      state[payload.key] = { ...state[payload.key], ...payload.changes };
    },
    dropped(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});

/** Unsaved work, which survives sign-in and a restart. Only changes are kept, so a new field gets its default. */
export function useDraft<Draft extends object>(
  key: string,
  defaults: Draft,
): [draft: Draft, change: (changes: Partial<Draft>) => void, drop: () => void] {
  const dispatch = useDispatch();
  const saved = useSelector((state: { drafts: DraftsState }) => state.drafts[key]);
  const change = useCallback(
    (changes: Partial<Draft>) => void dispatch(drafts.actions.changed({ key, changes })),
    [dispatch, key],
  );
  const drop = useCallback(() => void dispatch(drafts.actions.dropped(key)), [dispatch, key]);
  return [{ ...defaults, ...saved }, change, drop];
}
