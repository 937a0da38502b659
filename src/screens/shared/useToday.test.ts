import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

test("an open screen's day turns at its own city's midnight", async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-09T23:30:00+09:00') });
  const { result } = await renderHook(() => [useToday('Asia/Jayapura'), useToday('Asia/Jakarta')]);
  const pass = (hours: number) => act(() => jest.advanceTimersByTime(hours * 3_600_000));
  expect(result.current).toEqual(['2027-03-09', '2027-03-09']);
  await pass(1);
  expect(result.current).toEqual(['2027-03-10', '2027-03-09']);
  await pass(2);
  expect(result.current).toEqual(['2027-03-10', '2027-03-10']);
});
