import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('time spent in the mail app counts towards the next code', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 20_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.secondsLeft).toBe(9);
});

test('asking for a new code starts the wait again', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(30_000));

  act(() => result.current.restart());
  act(() => jest.advanceTimersByTime(5000));

  expect(result.current.secondsLeft).toBe(25);
});
