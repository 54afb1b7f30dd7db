import { ApiError } from '@/lib/api/ApiError';
import type { SessionSummary } from '@/lib/api/sessions';
import { getAutoCloseTimeMs } from '@/lib/sessions/limits';
import type { Outbox } from './outbox';
import { parseRefusal, reconcileActiveSession, sendPhoto, sendSession } from './outboxRequests';
import { selectActiveSession, selectUnsentPhotos, selectUnsentSessions } from './outboxSelectors';
import type { OutboxPhoto, OutboxSession } from './outboxTypes';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
/** Two, so that one stalled upload does not block the other photos. */
const MAX_CONCURRENT_UPLOADS = 2;

/** Called once the server has an item, and awaited before the item leaves the outbox. */
type DeliveryListener = (summary?: SessionSummary | null) => Promise<unknown>;

/** The one sender of a rider's outbox: sessions in order, then photos, with backoff. */
export class OutboxSender {
  private readonly outbox: Outbox;
  private readonly onDelivered: DeliveryListener;
  /** The tail of the session passes, which run one at a time. */
  private sessionPass: Promise<void> = Promise.resolve();
  private isPassQueued = false;
  private readonly inFlightIds = new Set<string>();
  /** Photos that failed since the last `drain`. */
  private readonly deferredIds = new Set<string>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(outbox: Outbox, onDelivered: DeliveryListener = async () => {}) {
    this.outbox = outbox;
    this.onDelivered = onDelivered;
  }

  /** Attempts every waiting item now, whatever the device reports about its network. */
  async drain(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    await this.expireOverdueSession();
    if (!this.isPassQueued) {
      this.isPassQueued = true;
      this.sessionPass = this.sessionPass.then(() => this.runSessionPass());
    }
    await this.sessionPass;
    this.deferredIds.clear();
    await this.deliverPhotos();
  }

  /** Starts no further request. One that is in flight still records its result. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async expireOverdueSession(): Promise<void> {
    const session = selectActiveSession(await this.outbox.readState());
    if (session && Date.now() >= getAutoCloseTimeMs(session)) {
      await this.outbox.expireSession(session);
    }
  }

  private async runSessionPass(): Promise<void> {
    this.isPassQueued = false;
    try {
      await this.deliverSessions();
    } catch (error) {
      this.scheduleRetry(error);
      return;
    }
    if (this.isStopped) return;
    // A failure needs no retry: nothing is waiting, and the next drain asks again.
    await Promise.allSettled([reconcileActiveSession(this.outbox)]);
  }

  private async deliverSessions(): Promise<void> {
    while (!this.isStopped) {
      const [session] = selectUnsentSessions(await this.outbox.readState());
      if (!session) return;
      await this.deliverSession(session);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  /** Throws if the request must be repeated. */
  private async deliverSession(session: OutboxSession): Promise<void> {
    try {
      const result = await sendSession(this.outbox, session);
      if (result.isFinal) {
        await this.onDelivered(result.summary);
        await this.outbox.removeSession(session);
      } else {
        await this.outbox.acknowledgeCheckIn(session.id);
      }
    } catch (error) {
      const refusal = parseRefusal(error);
      if (!refusal) throw error;
      await this.outbox.setSessionRefusal(session, refusal);
    }
  }

  private async deliverPhotos(): Promise<void> {
    const photos = selectUnsentPhotos(await this.outbox.readState())
      .filter(({ id }) => !this.inFlightIds.has(id) && !this.deferredIds.has(id))
      .slice(0, MAX_CONCURRENT_UPLOADS - this.inFlightIds.size);
    if (this.isStopped) return;
    await Promise.all(
      photos.map(async (photo) => {
        this.inFlightIds.add(photo.id);
        await this.deliverPhoto(photo).finally(() => this.inFlightIds.delete(photo.id));
        await this.deliverPhotos();
      }),
    );
  }

  private async deliverPhoto(photo: OutboxPhoto): Promise<void> {
    try {
      await sendPhoto(this.outbox, photo);
      await this.onDelivered();
      await this.outbox.acknowledgePhoto(photo);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      const refusal = parseRefusal(error);
      if (refusal) {
        await this.outbox.setPhotoRefusal(photo, refusal);
      } else {
        this.deferredIds.add(photo.id);
        this.scheduleRetry(error);
      }
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped || this.retryTimer !== undefined) return;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    this.retryTimer = setTimeout(() => this.drain(), Math.max(this.retryDelayMs, retryAfterMs));
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
