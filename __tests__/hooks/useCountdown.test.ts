import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '../../src/hooks/useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stops at zero', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(45_000));
  expect(result.current.secondsLeft).toBe(0);
});

test('counts time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(30));
  jest.setSystemTime(Date.now() + 20_000);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current.secondsLeft).toBe(9);
});

test('runs again after restart', () => {
  const { result } = renderHook(() => useCountdown());
  act(() => result.current.restart(30));
  act(() => jest.advanceTimersByTime(6000));
  expect(result.current.secondsLeft).toBe(24);
});
