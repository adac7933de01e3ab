import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/local-time';

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** Mixes durations near the 5 s and 60 s limits of the rules with durations up to `maxMs`. */
function createDurationArbitrary(maxMs: number) {
  return fc.oneof(
    fc.integer({ min: SECOND_MS, max: 8 * SECOND_MS }),
    fc.integer({ min: SECOND_MS, max: 90 * SECOND_MS }),
    fc.integer({ min: SECOND_MS, max: maxMs }),
  );
}

const userActionArbitrary = fc.record({
  type: fc.constantFrom('decide', 'edit', 'delete'),
  /** Counts from the newest stored call. */
  callIndex: fc.nat({ max: 3 }),
});

const syncArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('sync') }) },
  fc.record({ type: fc.constant('overlapping_syncs'), userAction: userActionArbitrary }),
  fc.record({ type: fc.constant('failed_write'), writeIndex: fc.nat({ max: 6 }) }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('process_stop'),
      operationIndex: fc.noBias(fc.nat({ max: 45 })),
    }),
  },
);

const permissionChangeArbitrary = fc.record({
  type: fc.constant('set_permission'),
  name: fc.constantFrom('phoneState', 'callLog'),
  status: fc.constantFrom('granted', 'granted', 'granted', 'denied'),
});

const actionArbitrary = fc.oneof(
  { weight: 6, arbitrary: syncArbitrary },
  { weight: 3, arbitrary: userActionArbitrary },
  { weight: 3, arbitrary: permissionChangeArbitrary },
  fc.record({ type: fc.constantFrom('import', 'reboot') }),
);

const callPlanArbitrary = fc.record({
  /** The idle time before the call. */
  gapMs: createDurationArbitrary(30 * HOUR_MS),
  direction: fc.constantFrom('incoming', 'outgoing'),
  isAnswered: fc.constantFrom(true, true, true, false),
  /** An internet call has no entry, and a call to a force-stopped app has no events. */
  sources: fc.constantFrom('both', 'both', 'both', 'both', 'events', 'entry'),
  ringingMs: fc.integer({ min: SECOND_MS, max: 40 * SECOND_MS }),
  talkMs: createDurationArbitrary(2 * HOUR_MS),
  duplicateOrder: fc.constantFrom('none', 'number_first', 'number_last'),
  /** The time from the entry's date to the first broadcast. */
  entryLeadMs: fc.integer({ min: 0, max: 3 * SECOND_MS }),
  /** The time from the hang-up until the entry is visible. */
  entryDelayMs: fc.constantFrom(0, 400, 400, 3 * SECOND_MS, 20 * SECOND_MS, 3 * HOUR_MS),
  secondCall: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    fc.record({ isAnswered: fc.boolean(), talkMs: createDurationArbitrary(10 * MINUTE_MS) }),
  ),
  actionDuringCall: fc.option(fc.oneof(syncArbitrary, permissionChangeArbitrary), { freq: 2 }),
  /** Null if Android defers the background job. */
  syncAfterCall: fc.option(syncArbitrary),
  laterActions: fc.array(actionArbitrary, { maxLength: 3 }),
});

export const callPlansArbitrary = fc.array(callPlanArbitrary, { minLength: 1, maxLength: 10 });

export type Action = Generated<typeof actionArbitrary>;
export type UserAction = Generated<typeof userActionArbitrary>;
export type CallPlan = Generated<typeof callPlanArbitrary>;
