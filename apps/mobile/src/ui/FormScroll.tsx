import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Leaves a field's hint or error in view too. */
const CLEARANCE = 40;

/** Scrolls content that may hold fields, and keeps the one being typed in above the keyboard. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + CLEARANCE - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  // Android and browsers do this themselves when the keyboard shortens the view.
  const onIos: ScrollViewProps = {
    onLayout: revealField,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
    // A number pad has no key that closes it.
    keyboardDismissMode: 'interactive',
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && onIos)}
      {...props}
    />
  );
}
