import type { APIRequestContext } from '@playwright/test';
import { START_TIME } from './settings';

export interface TestRider {
  id: string;
  handle: string;
  token: string;
}

export interface RiderFields {
  isPro?: boolean;
  isModerator?: boolean;
  homeCountry?: string;
  homeCityId?: number;
}

export interface SessionFields {
  /** 0 is a session that ended an hour ago. Each lasts one hour. */
  daysAgo: number;
  /** The park at Venice Beach if omitted. */
  parkId?: string;
  notes?: string;
  trickTags?: string[];
  isPrivate?: boolean;
}

export interface TestPark {
  id: string;
  name: string;
  lat: number;
  lng: number;
}

// Long enough for a Celery task that draws map tiles.
const REQUEST_TIMEOUT_MS = 120_000;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Arranges data on the real API, through its own routes and those of dev/server/e2e_routes.py. */
export class TestServer {
  constructor(
    readonly url: string,
    private readonly request: APIRequestContext,
  ) {}

  /** Restores the seeded database and the start time. */
  async reset(): Promise<void> {
    await this.setClock(START_TIME);
    await this.send('POST', '/dev/reset');
  }

  async setClock(time: string): Promise<void> {
    await this.send('PUT', '/dev/clock', { time });
  }

  /** Returns the seeded rider with this handle, or creates one with a profile and no history. */
  getOrCreateRider(handle: string, fields: RiderFields = {}): Promise<TestRider> {
    return this.send('POST', '/dev/riders', { handle, ...fields });
  }

  /** Stores completed sessions, recomputes the rider's progress and returns the sessions' ids. */
  async createSessions(handle: string, sessions: SessionFields[]): Promise<string[]> {
    const { ids } = await this.send<{ ids: string[] }>('POST', '/dev/sessions', {
      handle,
      sessions,
    });
    return ids;
  }

  async createFriendship(
    fromHandle: string,
    toHandle: string,
    status: 'accepted' | 'pending' = 'accepted',
  ): Promise<void> {
    await this.send('POST', '/dev/friendships', { fromHandle, toHandle, status });
  }

  /** Runs the Celery task whose function is called `name`, and waits for it. */
  async runTask(name: string, ...taskArguments: unknown[]): Promise<void> {
    await this.send('POST', '/dev/tasks', { name, arguments: taskArguments });
  }

  /** Returns the first result of a park search. */
  async findPark(query: string): Promise<TestPark> {
    const path = `/parks?query=${encodeURIComponent(query)}`;
    const [park] = (await this.sendAs<{ items: TestPark[] }>('free', 'GET', path)).items;
    if (!park) throw new Error(`No park matches query "${query}"`);
    return park;
  }

  /** Calls any API route as a rider, and throws on an error status. */
  async sendAs<T>(handle: string, method: Method, path: string, body?: unknown): Promise<T> {
    const { token } = await this.getOrCreateRider(handle);
    return this.send(method, path, body, { Authorization: `Bearer ${token}` });
  }

  async send<T>(method: Method, path: string, body?: unknown, headers = {}): Promise<T> {
    const response = await this.request.fetch(this.url + path, {
      method,
      data: body,
      headers,
      timeout: REQUEST_TIMEOUT_MS,
    });
    const text = await response.text();
    if (!response.ok()) throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    return text ? JSON.parse(text) : (undefined as T);
  }
}
