import type { FeedItem, FeedPark } from '@/lib/api/feed';
import { createPage, type MemoryApi, MemoryApiError } from './core';
import { createRider } from './friends';

export function createFeedPark(overrides: Partial<FeedPark> = {}): FeedPark {
  return {
    id: 'park-1',
    name: 'Stoner Skate Plaza',
    lat: 34.0386,
    lng: -118.4544,
    features: ['street'],
    coverPhotoId: null,
    isNewToViewer: false,
    ...overrides,
  };
}

/** A session of the rider `handle`, unless `overrides` say otherwise. */
export function createFeedItem(handle: string, overrides: Partial<FeedItem> = {}): FeedItem {
  return {
    id: `activity-${handle}`,
    type: 'session',
    createdAt: '2026-12-10T20:00:00Z',
    actor: createRider(handle),
    park: createFeedPark(),
    session: { id: `session-${handle}`, durationSeconds: 3600, trickTags: [], photoIds: [] },
    badge: null,
    review: null,
    cheerCount: 0,
    isCheeredByViewer: false,
    cheererHandles: [],
    ...overrides,
  };
}

/** Serves `items`. A cheer changes its item in place. */
export function mountFeed(api: MemoryApi, items: FeedItem[] = []): void {
  function findItem(id: string): FeedItem {
    const item = items.find((candidate) => candidate.id === id);
    if (!item) throw new MemoryApiError(404, 'not_found');
    return item;
  }

  function setCheer(id: string, isCheeredByViewer: boolean) {
    const item = findItem(id);
    item.cheerCount += Number(isCheeredByViewer) - Number(item.isCheeredByViewer);
    item.isCheeredByViewer = isCheeredByViewer;
    return { cheerCount: item.cheerCount, isCheeredByViewer };
  }

  api.on('get', '/feed', ({ query }) => createPage(items, query));
  api.on('get', '/feed/{id}/cheers', ({ path, query }) => {
    const cheerers = findItem(path.id).cheererHandles.map((handle) => createRider(handle));
    return createPage(cheerers, query);
  });
  api.on('put', '/feed/{id}/cheer', ({ path }) => setCheer(path.id, true));
  api.on('delete', '/feed/{id}/cheer', ({ path }) => setCheer(path.id, false));
}
