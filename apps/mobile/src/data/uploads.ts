import { type Failure, toFailure } from '@printshop/client';
import { type Artwork, MAX_UPLOAD_BYTES } from '@printshop/contract';
import { createSlice, type Dispatch, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { PickedFile } from '../platform/types';
import { api, client } from './api';

const RETRY_DELAYS_MS = [500, 1500, 4000];
const WORTH_RETRYING: Failure['code'][] = ['unreachable', 'unavailable', 'internal'];

export interface Upload {
  id: string;
  name: string;
  sent: number;
  failure?: string;
  /** Present when the failure was not the file's fault. */
  retry?: () => void;
}

export const uploads = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, Upload>,
  reducers: {
    moved(state, { payload }: PayloadAction<Upload>) {
      state[payload.id] = payload;
    },
    ended(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});

/** `id` goes to the server, so that a retry after a lost reply makes no duplicate. */
async function send(
  dispatch: Dispatch,
  picked: PickedFile,
  onDone: (artwork: Artwork) => void,
  id = nanoid(),
): Promise<void> {
  const show = (state: Omit<Upload, 'id' | 'name'>) =>
    void dispatch(uploads.actions.moved({ id, name: picked.name, ...state }));
  if ((picked.bytes ?? 0) > MAX_UPLOAD_BYTES)
    return show({ sent: 0, failure: 'That file is over 50 MB. Send a smaller one.' });
  for (const delayMs of [...RETRY_DELAYS_MS, undefined]) {
    show({ sent: 0 });
    try {
      const artwork = await client.call(
        'uploadArtwork',
        { uploadId: id },
        { files: [picked.file], onProgress: (sent) => show({ sent }) },
      );
      dispatch(api.util.invalidateTags(['artwork']));
      dispatch(uploads.actions.ended(id));
      return onDone(artwork);
    } catch (error) {
      const { code, message } = toFailure(error);
      if (!WORTH_RETRYING.includes(code)) return show({ sent: 0, failure: message });
      if (delayMs === undefined)
        return show({ sent: 0, failure: message, retry: () => void send(dispatch, picked, onDone, id) });
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    }
  }
}

interface Uploads {
  inProgress: Upload[];
  upload(files: PickedFile[], onDone: (artwork: Artwork) => void): void;
  dismiss(id: string): void;
}

export function useUploads(): Uploads {
  const dispatch = useDispatch();
  return {
    inProgress: Object.values(useSelector((state: { uploads: Record<string, Upload> }) => state.uploads)),
    upload: (files, onDone) => void Promise.all(files.map((file) => send(dispatch, file, onDone))),
    dismiss: (id) => void dispatch(uploads.actions.ended(id)),
  };
}
