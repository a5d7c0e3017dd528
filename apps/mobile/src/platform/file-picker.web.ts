import type { FilePicker, PickedFile } from './types';

const toPicked = (files: FileList | null | undefined): PickedFile[] =>
  [...(files ?? [])].map((file) => ({ file, name: file.name, bytes: file.size }));

export const filePicker: FilePicker = {
  sources: ['files'],
  pick: (_source, many) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple: many });
      input.addEventListener('change', () => resolve(toPicked(input.files)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
  receive(onFiles, onHover) {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    function take(event: Event, data: DataTransfer | null): void {
      onHover(false);
      // With two upload buttons on a screen, the first takes the files.
      if (event.defaultPrevented || !data?.files.length) return;
      event.preventDefault();
      onFiles(toPicked(data.files));
    }
    function hover(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      onHover(true);
    }
    window.addEventListener('dragover', hover, options);
    window.addEventListener('dragleave', (event) => event.relatedTarget ?? onHover(false), options);
    window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    // In the capture phase, because a focused text field stops a paste from bubbling.
    window.addEventListener('paste', (event) => take(event, event.clipboardData), {
      ...options,
      capture: true,
    });
    return () => listening.abort();
  },
};
