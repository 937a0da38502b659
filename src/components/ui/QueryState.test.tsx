import { fireEvent, render, screen } from '@testing-library/react-native';
import { OfflineContext, QueryState, Text } from '.';

async function show({
  data,
  error,
  offline = false,
}: {
  data?: string;
  error?: unknown;
  offline?: boolean;
}) {
  const refetch = jest.fn();
  await render(
    <OfflineContext value={offline}>
      <QueryState query={{ data, error, refetch }}>{(text) => <Text>{text}</Text>}</QueryState>
    </OfflineContext>,
  );
  return refetch;
}

test('a skeleton stands in while loading', async () => {
  await show({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('saved data stays in view when a refresh fails', async () => {
  await show({ data: 'Saved order', error: { code: 'INTERNAL' } });
  expect(screen.getByText('Saved order')).toBeOnTheScreen();
});

test('offline with nothing saved, it says so and offers a retry', async () => {
  const refetch = await show({ offline: true });
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledWith();
});
