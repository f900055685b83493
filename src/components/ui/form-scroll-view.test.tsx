import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, type HostInstance, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './form-scroll-view';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 48;

/** Opens the keyboard for an input at `inputY`, and returns the scroll view's `scrollTo` mock. */
function showKeyboard({ inputY, scrollOffset }: { inputY: number; scrollOffset: number }) {
  const ref = createRef<ScrollView>();
  render(<FormScrollView ref={ref} />);
  const element = screen.UNSAFE_getByType(ScrollView);
  fireEvent(element, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent.scroll(element, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  const scrollView = jest.mocked(ref.current!);
  scrollView.getNativeScrollRef.mockReturnValue({} as HostInstance);
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputY, 300, INPUT_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView.scrollTo;
}

afterEach(() => jest.clearAllMocks());

test('scrolls an input that the keyboard has hidden into view, with room for its error', () => {
  const scrollTo = showKeyboard({ inputY: 500, scrollOffset: 0 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 280 });
});

test('keeps the scroll offset when the focused input is visible', () => {
  const scrollTo = showKeyboard({ inputY: 500, scrollOffset: 400 });

  expect(scrollTo).not.toHaveBeenCalled();
});
