import { INITIAL_SYNC_CURSOR } from '@salpim/contract/medications';
import {
  applyServerRecords,
  EMPTY_REPLICA,
  isBatchEmpty,
  readOutbox,
} from '@salpim/domain/medications/replica';

export * from '../../../packages/domain/test/medications';

export const SYNC_PATH = '/v1/medications/sync';

/** Sends one sync request from a phone in Seoul and returns the response body. */
export async function postSync(user, body = {}) {
  const response = await user.post(SYNC_PATH, { utcOffsetMinutes: 540, ...body });
  if (response.status !== 200) throw new Error(`Sync failed: ${JSON.stringify(response.body)}`);
  return response.body;
}

/** Holds the same replica as the phone app, and syncs it over HTTP. */
export function createPhone(user) {
  return {
    replica: EMPTY_REPLICA,
    cursor: INITIAL_SYNC_CURSOR,
    async sync({ isReplyLost = false } = {}) {
      const batch = readOutbox(this.replica);
      const response = await postSync(user, { ...batch, cursor: this.cursor });
      if (isReplyLost) return;
      this.replica = applyServerRecords(applyServerRecords(this.replica, batch), response);
      this.cursor = response.cursor;
      if (response.hasMore || !isBatchEmpty(readOutbox(this.replica))) await this.sync();
    },
  };
}
