import type { ComponentType } from 'react';
import { SessionSync } from '@/components/sessions/SessionSync';
import { createOutbox, type Outbox } from '@/lib/offline/outbox';
import { createUser } from '../memory-api/account';
import { createMemoryApi } from '../memory-api/core';
import { createPark, mountParks } from '../memory-api/parks';
import { mountSessions, type SessionRecords } from '../memory-api/sessions';
import { createMemoryPhotoStore } from './memoryPhotoStore';
import { type RenderOptions, renderScreen } from './renderScreen';

export interface SessionRenderOptions extends Omit<RenderOptions, 'api' | 'prepareDatabases'> {
  parks?: ReturnType<typeof createPark>[];
  records?: Partial<SessionRecords>;
  isReachable?: boolean;
  prepareApi?: (api: ReturnType<typeof createMemoryApi>) => void;
  /** Fills the outbox as an earlier launch of the app would have. */
  prepareOutbox?: (outbox: Outbox) => Promise<unknown>;
}

/** `renderScreen` with the outbox running, on an API that serves parks and sessions. */
export async function renderSessionScreen<Props extends object>(
  Component: ComponentType<Props>,
  options: SessionRenderOptions = {},
) {
  const api = createMemoryApi();
  mountParks(api, options.parks ?? [createPark()]);
  const records = mountSessions(api, options.records);
  api.isReachable = options.isReachable ?? true;
  options.prepareApi?.(api);
  const outboxOptions = { photoStore: createMemoryPhotoStore(), userId: createUser().id };

  const Subject = (props: Props) => (
    <>
      <SessionSync />
      <Component {...props} />
    </>
  );
  const result = await renderScreen(Subject, {
    ...options,
    api,
    dependencies: { photoStore: outboxOptions.photoStore, ...options.dependencies },
    prepareDatabases: async ({ outbox: database }) =>
      options.prepareOutbox?.(createOutbox({ ...outboxOptions, database })),
  });
  const outbox = createOutbox({ ...outboxOptions, database: result.databases.outbox });
  return { ...result, records, outbox, photoStore: outboxOptions.photoStore };
}

/** Fixes the current time at `time` and lets it run on, until the test ends. */
export function startClockAt(time: string): void {
  jest.useFakeTimers({ now: Date.parse(time), advanceTimers: true });
}
