import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { ScrollIntoViewContext } from '../layout/scrollIntoView';
import { useKeepInView } from './useKeepInView';

const viewRef = { current: {} };
const scrollIntoView = jest.fn();

function ScrollProvider({ children }) {
  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      {children}
    </ScrollIntoViewContext>
  );
}

function runAndSettle(action) {
  act(action);
  act(() => jest.runAllTimers());
}

function showKeyboard() {
  runAndSettle(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

/** Returns a function that reports a layout. The scroll that follows enabling is already cleared. */
function renderView({ isEnabled }) {
  jest.useFakeTimers();
  const { result } = renderHook(() => useKeepInView(viewRef, isEnabled), {
    wrapper: ScrollProvider,
  });
  act(() => jest.runAllTimers());
  scrollIntoView.mockClear();
  return layout =>
    runAndSettle(() => result.current({ nativeEvent: { layout } }));
}

test('scrolls to the view after the keyboard opens', () => {
  renderView({ isEnabled: true });
  showKeyboard();
  expect(scrollIntoView).toHaveBeenCalledWith(viewRef.current);
});

test('scrolls to the view after content above it moves it', () => {
  const reportLayout = renderView({ isEnabled: true });
  reportLayout({ y: 77, height: 48 });
  expect(scrollIntoView).toHaveBeenCalledWith(viewRef.current);
});

test('does not scroll when only the height changes', () => {
  const reportLayout = renderView({ isEnabled: true });
  reportLayout({ y: 0, height: 400 });
  expect(scrollIntoView).not.toHaveBeenCalled();
});

test('does not scroll while disabled', () => {
  renderView({ isEnabled: false });
  showKeyboard();
  expect(scrollIntoView).not.toHaveBeenCalled();
});
