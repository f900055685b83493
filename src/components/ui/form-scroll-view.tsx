import {
  type ReactElement,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Room below the focused input for its hint or error. */
const INPUT_MARGIN = 32;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
}

/**
 * Scrolls the focused input into view once the keyboard has opened. `KeyboardAvoidingView` only
 * shrinks a scroll view, and on iOS React Native then leaves the scroll offset unchanged.
 */
export function FormScrollView({ ref, ...scrollViewProps }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  const scrollToFocusedInput = useEffectEvent(() => {
    const scrollView = scrollViewRef.current;
    const nativeScrollView = scrollView?.getNativeScrollRef();
    if (!scrollView || !nativeScrollView) return;
    // `y` ignores the scroll offset. The callback does not run for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_x, y, _width, height) => {
        const minOffset = Math.min(y, y + height + INPUT_MARGIN - viewport.current.height);
        if (viewport.current.offset < minOffset) scrollView.scrollTo({ y: minOffset });
      },
    );
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    />
  );
}
