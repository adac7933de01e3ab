/** What one sync leaves for the next. */
export interface TrackingState {
  /** When setup and the phone-state permission were last both in place; null while they are not. */
  trackingStartedAt: number | null;
  /** The `sequenceNumber` of the last processed event. */
  journalCursor: number;
  /** When the last processed call ended, answered or not. */
  lastIdleAt: number | null;
  /** The time of the last call log read that led to a write. */
  callLogReadAt: number | null;
}
