import { api } from './client';
import type { Schemas } from './types';

export type ParkCondition = Schemas['ParkCondition'];

export const conditionsApi = {
  listConditions: (id: string, signal?: AbortSignal) =>
    api.get('/parks/{id}/conditions', { path: { id }, signal }),
  createReport: (id: string, body: Schemas['ConditionRequest']) =>
    api.post('/parks/{id}/conditions', { path: { id }, body }),
};
