// Each module here has a phone file and a `.web` twin. Both declare the type given on this page.
import type { UploadFile } from '@printshop/client';
import type { ComponentType } from 'react';

export interface DeviceStorage {
  read(key: string): string | undefined;
  write(key: string, value: string | undefined): void;
}

export interface PickedFile {
  file: UploadFile;
  name: string;
  bytes: number | undefined;
}

export interface FilePicker {
  /** A browser has one dialog for both. */
  sources: readonly ('photos' | 'files')[];
  /** Empty when the customer backs out. */
  pick(source: 'photos' | 'files', many: boolean): Promise<PickedFile[] | 'denied'>;
  /** Takes files dropped on the window or pasted, until the returned function is called. Only a browser has this. */
  receive?(onFiles: (files: PickedFile[]) => void, onHover: (isOver: boolean) => void): () => void;
}

/** React's `lazy`, for a module that imports Skia. Nothing else may import that module. */
export type LazyWithSkia = <Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) => ComponentType<Props>;

export interface LocalNotifications {
  askPermission(): Promise<void>;
  show(message: { id: string; title: string; body: string }): Promise<void>;
}

export interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  color: string;
  onChange: (value: number) => void;
}
