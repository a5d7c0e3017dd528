import { type ReactElement, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { Box } from './Box';
import { Tap } from './Tap';
import { Text } from './Text';
import { FLOATING } from './theme';

const config: ToastConfig = {
  note: ({ text1 = '', text2, isVisible, onPress, hide }) =>
    isVisible && (
      <Box role="status" style={{ width: '92%', maxWidth: 420 }}>
        <Tap
          label={text1}
          onPress={() => {
            hide();
            onPress();
          }}
          fill="text"
          radius="control"
          padX={16}
          padY={12}
          style={FLOATING}
        >
          <Text variant="strong" tone="page">
            {text1}
          </Text>
          {text2 !== undefined && (
            <Text variant="caption" tone="page">
              {text2}
            </Text>
          )}
        </Tap>
      </Box>
    ),
};

/** The toast that is showing. */
let current: ToastShowParams | undefined;

/** For news that needs no answer. An error that blocks the customer belongs in a Notice. */
export function toast(title: string, more: { body?: string; onPress?: () => void } = {}): void {
  const shown: ToastShowParams = {
    type: 'note',
    text1: title,
    text2: more.body,
    onPress: more.onPress,
    visibilityTime: more.body ? 6000 : 2500,
    onHide() {
      if (current === shown) current = undefined;
    },
  };
  current = shown;
  Toast.show(shown);
}

/** Tells each host whether it is the top one: the app's first, then those of open sheets. */
const hosts: ((isTop: boolean) => void)[] = [];

function addHost(setTop: (isTop: boolean) => void): () => void {
  hosts.at(-1)?.(false);
  hosts.push(setTop);
  setTop(true);
  return () => {
    hosts.splice(hosts.indexOf(setTop), 1);
    hosts.at(-1)?.(true);
  };
}

/** Only the top host is mounted, since the library would pick whichever rendered last. It takes over the toast. */
export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const [isTop, setTop] = useState(false);
  useEffect(() => addHost(setTop), []);
  useEffect(() => {
    if (isTop && current) Toast.show(current);
  }, [isTop]);
  return isTop ? <Toast config={config} type="note" topOffset={top + 60} /> : null;
}
