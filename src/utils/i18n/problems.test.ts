import { act, renderHook } from '@testing-library/react-native';
import { setLanguage, useErrorText, useIssueText } from '.';

beforeEach(() => setLanguage('en'));

test('an error is told by its code, in the current language', async () => {
  const { result } = await renderHook(useErrorText);
  expect(result.current({ code: 'CITY_NOT_SERVED' })).toBe('Not yet served in this city');
  await act(() => setLanguage('id'));
  expect(result.current({ code: 'CITY_NOT_SERVED' })).toBe('Kota ini belum kami layani');
});

test.each([
  new Error('internal detail'),
  { code: 'FROM_A_NEWER_SERVER' },
  { code: 'toString' },
  null,
])('the unknown error %p gets the general sentence', async (error) => {
  const { result } = await renderHook(useErrorText);
  expect(result.current(error)).toBe('Something went wrong. Please try again.');
});

test("a field's issue names its limit as the language writes numbers", async () => {
  const { result } = await renderHook(useIssueText);
  expect(result.current('TOO_LARGE:10000')).toBe('Enter at most 10,000.');
  await act(() => setLanguage('id'));
  expect(result.current('TOO_LARGE:10000')).toBe('Maksimal 10.000.');
});
