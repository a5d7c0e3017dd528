// Each module here has a phone file and a `.web` twin. Both declare the type given on this page.
import type { UploadFile } from '@printshop/client';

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
}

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
