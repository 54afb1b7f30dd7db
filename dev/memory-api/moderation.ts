import type { ParkEdit } from '@/lib/api/contributions';
import type { ActionRecord, FlaggedTarget, PendingPark } from '@/lib/api/moderation';
import { OTHER_RIDER } from './community';
import { createPage, type MemoryApi } from './core';
import { createPark } from './parks';
import { getTimeAgo } from './time';

export function createFlaggedReview(overrides: Partial<FlaggedTarget> = {}): FlaggedTarget {
  return {
    id: 'review-1',
    type: 'review',
    content: {
      park: null,
      parkName: createPark().name,
      author: OTHER_RIDER,
      text: 'Cheap decks at my shop.',
      stars: 5,
      isRestricted: false,
    },
    flagCount: 1,
    flags: [{ id: 'flag-1', reason: 'spam', note: null, reporterHandle: 'theo' }],
    createdAt: getTimeAgo(90),
    ...overrides,
  };
}

interface ModerationRecords {
  parks: PendingPark[];
  edits: ParkEdit[];
  flags: FlaggedTarget[];
  actions: ActionRecord[];
}

/** An action takes its target out of every queue. */
export function mountModeration(api: MemoryApi, initialRecords: Partial<ModerationRecords> = {}) {
  const { parks = [], edits = [], flags = [], actions = [] } = initialRecords;
  const decidedIds = new Set<string>();
  const selectOpen = <Item extends { id: string }>(items: Item[]) =>
    items.filter(({ id }) => !decidedIds.has(id));

  api.on('get', '/moderation/counts', () => ({
    parks: selectOpen(parks).length,
    edits: selectOpen(edits).length,
    flags: selectOpen(flags).length,
  }));
  api.on('get', '/moderation/parks', ({ query }) => createPage(selectOpen(parks), query));
  api.on('get', '/moderation/edits', ({ query }) => createPage(selectOpen(edits), query));
  api.on('get', '/moderation/flags', ({ query }) => createPage(selectOpen(flags), query));
  api.on('get', '/moderation/actions', ({ query }) => createPage(actions, query));
  api.on('put', '/moderation/actions/{id}', ({ body }) => decidedIds.add(body.targetId));
}
