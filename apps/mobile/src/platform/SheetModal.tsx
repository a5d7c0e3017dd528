import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, use, useEffect, useState } from 'react';
import { Animated, Modal, Platform, useAnimatedValue } from 'react-native';
import type { SheetModalProps } from './types';

const FADE_MS = 150;
/** Time for UIKit to take one modal down before it is given the next. */
const HANDOVER_MS = 50;

/** Joins the modals that open from the same screen or modal, and returns the way to leave them. */
type JoinLine = (onTurn: () => void) => () => void;

function newLine(): JoinLine {
  let waiting: (() => void)[] = [];
  return (onTurn) => {
    if (waiting.push(onTurn) === 1) onTurn();
    return () =>
      void setTimeout(() => {
        waiting = waiting.filter((other) => other !== onTurn);
        waiting[0]?.();
      }, HANDOVER_MS);
  };
}

const LineContext = createContext(newLine());

/** iOS shows one modal from each screen or modal, and drops a second without a word. So they take turns. */
function useTurn(): boolean {
  const join = use(LineContext);
  const [hasTurn, setTurn] = useState(false);
  useEffect(() => join(() => setTurn(true)), [join]);
  return hasTurn;
}

/** UIKit's own fade would block whatever is presented next, such as Stripe's sheet, until it ends. */
function IosModal({ label, onClose, toastHost, children }: SheetModalProps): ReactElement | null {
  const [ownLine] = useState(newLine);
  const opacity = useAnimatedValue(0);
  if (!useTurn()) return null;
  const fadeIn = (): void =>
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  return (
    <Modal transparent animationType="none" onShow={fadeIn} onRequestClose={onClose} aria-label={label}>
      <Animated.View style={{ flex: 1, opacity }} onAccessibilityEscape={onClose}>
        <LineContext value={ownLine}>{children}</LineContext>
      </Animated.View>
      {toastHost}
    </Modal>
  );
}

export function SheetModal(props: SheetModalProps): ReactElement | null {
  // A notification or a link can open another screen, which a modal would go on covering.
  if (!useIsFocused()) return null;
  if (Platform.OS === 'ios') return <IosModal {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
      aria-label={props.label}
    >
      {props.children}
      {props.toastHost}
    </Modal>
  );
}
