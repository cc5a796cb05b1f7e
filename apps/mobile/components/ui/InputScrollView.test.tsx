import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { InputScrollView } from './InputScrollView';

const createMeasurable = (top: number, height: number) => ({
  measureInWindow: (callback) => callback(0, top, 320, height),
});

/** Returns the scroll requests of a viewport that spans y = 100 to 400 and is scrolled by 50. */
function showKeyboard(focusedInput) {
  const ref = createRef();
  renderRouter({ index: () => <InputScrollView ref={ref} testID="viewport" /> });
  ref.current.getNativeScrollRef = () => createMeasurable(100, 300);
  ref.current.scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  fireEvent.scroll(screen.getByTestId('viewport'), { nativeEvent: { contentOffset: { y: 50 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  return ref.current.scrollTo.mock.calls.flat();
}

test('a field under the keyboard is scrolled above it, with room for its error', () => {
  expect(showKeyboard(createMeasurable(380, 140))).toEqual([{ y: 206 }]);
});

test('a field taller than the viewport is scrolled to the top', () => {
  expect(showKeyboard(createMeasurable(380, 500))).toEqual([{ y: 330 }]);
});

test('a visible field stays where it is', () => {
  expect(showKeyboard(createMeasurable(120, 56))).toEqual([]);
});

test('nothing scrolls without a focused field', () => {
  expect(showKeyboard(null)).toEqual([]);
});
