import type { FilePicker } from './types';

export const filePicker: FilePicker = {
  sources: ['files'],
  pick: (_source, many) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple: many });
      input.addEventListener('change', () =>
        resolve([...(input.files ?? [])].map((file) => ({ file, name: file.name, bytes: file.size }))),
      );
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
