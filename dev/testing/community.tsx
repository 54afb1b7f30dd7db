import type { ComponentType } from 'react';
import type { ParkDetail } from '@/lib/api/parks';
import { type CommunityRecords, mountCommunity } from '../memory-api/community';
import { createMemoryApi, type MemoryApi } from '../memory-api/core';
import { createPark, mountParks } from '../memory-api/parks';
import { pressControl } from './pressControl';
import { type RenderOptions, renderScreen } from './renderScreen';

interface CommunityOptions extends Omit<RenderOptions, 'api'> {
  park?: Partial<ParkDetail>;
  records?: Partial<CommunityRecords>;
  /** Adds or replaces handlers before the first render. */
  prepareApi?: (api: MemoryApi) => void;
}

/** Renders a screen for one park, whose id is its `parkId` parameter. */
// biome-ignore lint/suspicious/noExplicitAny: each screen has its own route and navigation props.
export async function renderWithPark(Screen: ComponentType<any>, options: CommunityOptions = {}) {
  const api = createMemoryApi();
  const park = createPark(options.park);
  mountParks(api, [park]);
  const records = mountCommunity(api, options.records);
  options.prepareApi?.(api);
  const params = { parkId: park.id, ...options.params };
  return { ...(await renderScreen(Screen, { ...options, api, params })), park, records };
}

export async function chooseOptions(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('radio', name);
}

export function listWrites(api: MemoryApi) {
  return api.requests.filter(({ method }) => method !== 'get');
}
