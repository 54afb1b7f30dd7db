import { fireEvent, render, screen } from '@testing-library/react-native';
import { ApiError } from '@/lib/api/ApiError';
import { type ListQuery, PagedList } from './PagedList';
import { Text } from './Text';

const error = new ApiError(0, { code: 'network_error', message: 'No response.' });
const refresh = jest.fn(async () => {});

function renderList(items: string[], query: Partial<ListQuery>) {
  render(
    <PagedList
      items={items}
      query={{ isPending: false, error: null, refresh, ...query }}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>Empty</Text>}
      footer={<Text>End</Text>}
    />,
  );
}

test('shows a skeleton while the first page loads', async () => {
  renderList([], { isPending: true });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for an empty result', async () => {
  renderList([], {});

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

test('reloads from the error state', async () => {
  renderList([], { error });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('keeps loaded items when a refetch fails', async () => {
  renderList(['First'], { error });

  expect(await screen.findByText('First')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('retries a failed next page', async () => {
  const loadMore = jest.fn();
  renderList(['First'], { error, hasNextPage: true, loadMore });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  loadMore.mockClear();

  fireEvent.press(retryButton);

  expect(loadMore).toHaveBeenCalledTimes(1);
});

test('holds the footer back until the last page', async () => {
  renderList(['First'], { hasNextPage: true });

  expect(await screen.findByLabelText('Loading more')).toBeOnTheScreen();
  expect(screen.queryByText('End')).toBeNull();
});
