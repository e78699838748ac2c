import { useImperativeHandle, useRef, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Room for the hint or error beneath a field.
const clearance = 40;

/**
 * A scroll view that keeps the focused field in sight when the keyboard shrinks it.
 * Android and browsers do that themselves, and iOS does not.
 */
export function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current!);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + clearance - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y });
      },
      // The field is on another screen.
      () => {},
    );
  }

  const isIos = Platform.OS === 'ios';
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      // A number pad on iOS has no key that closes it.
      keyboardDismissMode={isIos ? 'interactive' : 'none'}
      onLayout={isIos ? revealFocusedField : undefined}
      onScroll={isIos ? ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y) : undefined}
      {...props}
    />
  );
}
