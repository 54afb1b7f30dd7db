import type { ParkCondition } from '@/lib/api/conditions';
import type { ParkEdit, ParkReference, Submission } from '@/lib/api/contributions';
import type { OwnReview, ParkReview } from '@/lib/api/reviews';
import type { Schemas } from '@/lib/api/types';
import { createPage, type MemoryApi } from './core';
import { createPark } from './parks';
import { getTimeAgo } from './time';

export const OTHER_RIDER: Schemas['RiderSummary'] = {
  id: '00000000-0000-4000-8000-0000000000b1',
  handle: 'juno',
  discipline: 'inline',
  isPro: false,
};

export function createReview(overrides: Partial<ParkReview & OwnReview> = {}) {
  const createdAt = getTimeAgo(90);
  return {
    id: 'review-1',
    stars: 4,
    text: 'Smooth concrete and a deep bowl.',
    createdAt,
    updatedAt: createdAt,
    author: OTHER_RIDER,
    hidden: false,
    ...overrides,
  };
}

export function createCondition(overrides: Partial<ParkCondition> = {}): ParkCondition {
  return {
    id: 'condition-1',
    crowd: 'busy',
    vibe: 'chill',
    surface: 'dry',
    note: null,
    createdAt: getTimeAgo(25),
    isOwn: false,
    authorHandle: null,
    ...overrides,
  };
}

export function createParkPhoto(id: string, isOwn = false): Schemas['ParkPhoto'] {
  return { id, isOwn, width: 400, height: 300, createdAt: getTimeAgo(90) };
}

export function createSubmission(park: Partial<ParkReference> = {}): Submission {
  const reference = createPark({ status: 'pending', ...park });
  return { id: reference.id, park: reference, rejectionReason: null, createdAt: getTimeAgo(90) };
}

export function createEdit({ name, proposed }: Omit<Schemas['FactChange'], 'current'>): ParkEdit {
  const park = createPark();
  return {
    id: 'edit-1',
    park,
    author: OTHER_RIDER,
    facts: [{ name, current: park[name], proposed }],
    proposedPin: null,
    note: null,
    status: 'pending',
    rejectionReason: null,
    createdAt: getTimeAgo(90),
  };
}

export interface CommunityRecords {
  reviews: ParkReview[];
  ownReview: OwnReview | null;
  conditions: ParkCondition[];
  nextReportAt: string | null;
  photos: Schemas['ParkPhoto'][];
  submissions: Submission[];
  edits: ParkEdit[];
}

/** Serves the same records for every park, and accepts every contribution. */
export function mountCommunity(api: MemoryApi, initialRecords: Partial<CommunityRecords> = {}) {
  const records: CommunityRecords = {
    reviews: [],
    ownReview: null,
    conditions: [],
    nextReportAt: null,
    photos: [],
    submissions: [],
    edits: [],
    ...initialRecords,
  };

  const selectReviews = (stars?: number | null) =>
    records.reviews.filter((review) => !stars || review.stars === stars);

  api.on('get', '/parks/{id}/rating', () => {
    const { reviews, ownReview } = records;
    const totalStars = reviews.reduce((total, { stars }) => total + stars, 0);
    return {
      avgRating: reviews.length > 0 ? totalStars / reviews.length : null,
      reviewCount: reviews.length,
      starCounts: [1, 2, 3, 4, 5].map((stars) => selectReviews(stars).length),
      ownReview,
    };
  });
  api.on('get', '/parks/{id}/reviews', ({ query }) =>
    createPage(selectReviews(query.stars), query),
  );
  api.on('put', '/parks/{id}/review', ({ body }) => {
    records.ownReview = createReview(body);
    return records.ownReview;
  });
  api.on('delete', '/parks/{id}/review', () => {
    records.ownReview = null;
  });
  api.on('get', '/parks/{id}/conditions', () => ({
    items: records.conditions,
    nextReportAt: records.nextReportAt,
  }));
  api.on('post', '/parks/{id}/conditions', () => undefined);
  api.on('get', '/parks/{id}/photos', ({ query }) => createPage(records.photos, query));
  api.on('post', '/parks', ({ body: { id, name } }) => createPark({ id, name, status: 'pending' }));
  api.on('get', '/me/submissions', ({ query }) => createPage(records.submissions, query));
  api.on('post', '/parks/{id}/edits', () => undefined);
  api.on('get', '/me/edits', ({ query }) => createPage(records.edits, query));
  api.on('post', '/flags', () => undefined);
  return records;
}
