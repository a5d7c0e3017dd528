import { Button, type ButtonProps } from '@mantine/core';
import { type ReactElement, useRef, useState } from 'react';
import { reportFailure } from '../api';
import { useKeys } from './use-keys';

interface Props extends ButtonProps {
  /** A lowercase letter that presses it. */
  shortcut?: string;
  onPress: () => unknown;
}

/** A small button that shows its key, stays busy until `onPress` settles, and reports its failure. */
export function KeyButton({ shortcut, onPress, ...props }: Props): ReactElement {
  const [isBusy, setBusy] = useState(false);
  // State lags a render behind, which a held key would slip through.
  const isPressed = useRef(false);
  async function press(): Promise<void> {
    if (isPressed.current) return;
    isPressed.current = true;
    setBusy(true);
    try {
      await onPress();
    } catch (error) {
      reportFailure(error);
    }
    isPressed.current = false;
    setBusy(false);
  }
  useKeys(shortcut && !props.disabled ? { [shortcut]: press } : {});
  return (
    <Button
      size="xs"
      px={10}
      variant="default"
      loading={isBusy}
      aria-keyshortcuts={shortcut}
      rightSection={
        shortcut && (
          <kbd className="key-hint" aria-hidden>
            {shortcut}
          </kbd>
        )
      }
      onClick={press}
      {...props}
    />
  );
}
