import type { Database } from '@/lib/device/database';
import type { PhotoStore } from '@/lib/device/photoStore';
import type { OutboxSession, OutboxState } from './outboxTypes';

interface SessionRow {
  id: string;
  park_json: string;
  started_at: string;
  position_json: string | null;
  status: OutboxSession['status'];
  ended_at: string | null;
  details_json: string;
  visit_number: number | null;
  refusal_json: string | null;
}

interface PhotoRow {
  id: string;
  park_id: string;
  session_id: string | null;
  is_discarded: number;
  refusal_json: string | null;
}

function parseJson(json: string | null) {
  return json === null ? null : JSON.parse(json);
}

export async function readOutboxState(
  database: Database,
  photoStore: PhotoStore,
  userId: string,
): Promise<OutboxState> {
  const selectRows = <Row>(table: string) =>
    database.getAllAsync<Row>(`SELECT * FROM ${table} WHERE user_id = ? ORDER BY rowid`, [userId]);
  const sessionRows = await selectRows<SessionRow>('outbox_sessions');
  const photoRows = await selectRows<PhotoRow>('outbox_photos');
  return {
    sessions: sessionRows.map((row) => ({
      id: row.id,
      park: parseJson(row.park_json),
      startedAt: row.started_at,
      position: parseJson(row.position_json),
      status: row.status,
      endedAt: row.ended_at,
      details: parseJson(row.details_json),
      visitNumber: row.visit_number,
      refusal: parseJson(row.refusal_json),
    })),
    photos: await Promise.all(
      photoRows.map(async (row) => ({
        id: row.id,
        uri: await photoStore.getPhotoUri(row.id),
        parkId: row.park_id,
        sessionId: row.session_id,
        isDiscarded: row.is_discarded === 1,
        refusal: parseJson(row.refusal_json),
      })),
    ),
  };
}
