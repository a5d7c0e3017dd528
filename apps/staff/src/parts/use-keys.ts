import { useWindowEvent } from '@mantine/hooks';

const TEXT_FIELDS = 'textarea, select, input:not([type=checkbox], [type=radio])';

/** False while the key belongs to a text field, a dialog or the browser. */
export function isShortcut(event: KeyboardEvent): boolean {
  const target = event.target as HTMLElement;
  if (event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return false;
  if (target.matches(TEXT_FIELDS) || document.querySelector('[role=dialog], [role=menu]')) return false;
  return !(event.key === 'Enter' && target.matches('a, button'));
}

/** Single-key shortcuts, by `event.key`. Use lowercase letters: scanners type capitals and digits. */
export function useKeys(actions: Record<string, (() => unknown) | undefined>): void {
  useWindowEvent('keydown', (event) => {
    const action = actions[event.key];
    if (!action || !isShortcut(event)) return;
    event.preventDefault();
    action();
  });
}
