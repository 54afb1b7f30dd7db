import { api } from './client';
import type { QueryOf, Schemas } from './types';

export type LeaderboardCategory = Schemas['LeaderboardCategory'];
export type LeaderboardScope = Schemas['LeaderboardScope'];
export type LeaderboardItem = Schemas['LeaderboardItem'];
export type Standing = Schemas['Standing'];

export interface LeaderboardSelection {
  category: LeaderboardCategory;
  scope: LeaderboardScope;
}

export const leaderboardsApi = {
  listItems: (query: QueryOf<'/leaderboards', 'get'>, signal: AbortSignal) =>
    api.get('/leaderboards', { query, signal }),
  getStanding: (query: LeaderboardSelection, signal: AbortSignal) =>
    api.get('/leaderboards/me', { query, signal }),
};
