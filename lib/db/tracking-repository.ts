import type { Database } from '@/lib/db/database';
import { trackingStateTable } from '@/lib/db/schema/tracking';

export interface TrackingRepository {
  getTrackingStartedAt(): Promise<number | null>;
}

export function createTrackingRepository({ orm }: Database): TrackingRepository {
  return {
    async getTrackingStartedAt() {
      const [state] = await orm.select().from(trackingStateTable);
      return state?.trackingStartedAt ?? null;
    },
  };
}
