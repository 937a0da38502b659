import { act, render, screen, waitFor } from '@testing-library/react-native';
import { PagedList, Text } from '.';

function listOf(ids: string[]) {
  return (
    <PagedList
      query={{ data: ids.map((id) => ({ id })), error: null, refetch: jest.fn() }}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>Nothing</Text>}
    />
  );
}

// FlashList throws here without the patch in `patches/`, which would close the app.
test('a row whose size is reported after it has left the list is ignored', async () => {
  await render(listOf(['first', 'second', 'third']));
  let cell = screen.getByText('third').parent!;
  while (!cell.props.onLayout) cell = cell.parent!;
  const reportSize = cell.props.onLayout;

  await screen.rerender(listOf(['first']));
  await act(() => reportSize({ nativeEvent: { layout: { width: 300, height: 40 } } }));
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.queryByText('third')).toBeNull();
});

test('a page that a refresh cancels is asked for again, once the refresh is over', async () => {
  const fetchNextPage = jest.fn();
  const data = [{ id: 'only' }];
  const list = (isFetching: boolean) => (
    <PagedList
      query={{
        data,
        error: null,
        refetch: jest.fn(),
        hasNextPage: true,
        isFetching,
        fetchNextPage,
      }}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>Nothing</Text>}
    />
  );
  await render(list(false));
  await waitFor(() => expect(fetchNextPage).toHaveBeenCalledTimes(1));

  await screen.rerender(list(true));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
  await screen.rerender(list(false));
  expect(fetchNextPage).toHaveBeenCalledTimes(2);
});
