import { createPage } from '@dev/memory-api/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from './usePagedQuery';

async function renderList(items: number[]) {
  const client = new QueryClient();
  const fetchPage = jest.fn(async (cursor?: string) => createPage(items, { cursor, limit: 2 }));
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['list'], fetchPage }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(result.current.isPending).toBe(false));
  return { client, fetchPage, result };
}

test('two calls of loadMore append one page', async () => {
  const { fetchPage, result } = await renderList([1, 2, 3, 4, 5]);

  await act(() => Promise.all([result.current.loadMore(), result.current.loadMore()]));

  await waitFor(() => expect(result.current.items).toEqual([1, 2, 3, 4]));
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test('loadMore on the last page sends no request', async () => {
  const { fetchPage, result } = await renderList([1, 2]);

  await act(async () => result.current.loadMore());

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('loadMore during a refetch still appends a page', async () => {
  const { client, result } = await renderList([1, 2, 3]);

  await act(() => Promise.all([client.refetchQueries(), result.current.loadMore()]));

  await waitFor(() => expect(result.current.items).toEqual([1, 2, 3]));
});
