import { type ReactElement, useEffect } from 'react';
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

/** The one mounted last shows toasts. A sheet's hands its toast on as it closes. */
export function ToastHost(): ReactElement {
  useEffect(() => () => current && Toast.show(current), []);
  return <Toast config={config} type="note" topOffset={useSafeAreaInsets().top + 60} />;
}
