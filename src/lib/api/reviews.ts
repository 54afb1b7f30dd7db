import { api } from './client';
import type { QueryOf, Schemas } from './types';

export type ParkRating = Schemas['ParkRating'];
export type ParkReview = Schemas['ParkReview'];
export type OwnReview = Schemas['OwnReview'];
export type ReviewsQuery = QueryOf<'/parks/{id}/reviews', 'get'>;

export const reviewsApi = {
  getRating: (id: string, signal?: AbortSignal) =>
    api.get('/parks/{id}/rating', { path: { id }, signal }),
  listReviews: (id: string, query: ReviewsQuery, signal?: AbortSignal) =>
    api.get('/parks/{id}/reviews', { path: { id }, query, signal }),
  saveReview: (id: string, body: Schemas['ReviewRequest']) =>
    api.put('/parks/{id}/review', { path: { id }, body }),
  deleteReview: (id: string) => api.delete('/parks/{id}/review', { path: { id } }),
};
