import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '@/dev/fakes/sql-js-connection';
import { HOUR_MS, SECOND_MS } from '@/lib/time/local-time';
import { callPlansArbitrary } from '@/test/lib/tracking/exactly-once/arbitraries';
import type { CallPlan } from '@/test/lib/tracking/exactly-once/arbitraries';
import { playCallPlan } from '@/test/lib/tracking/exactly-once/play-call-plan';
import { createSimulation } from '@/test/lib/tracking/exactly-once/simulation';

const CASE_COUNT = Number(process.env.TRACKING_CASE_COUNT ?? 60);
const SEED = Number(process.env.TRACKING_SEED ?? 20270302);
const TIMEOUT_PER_CASE_MS = 5 * SECOND_MS;

/** The invariants are in `call-model.ts`, and the simulation checks them after every action. */
async function checkCallPlans(plans: CallPlan[]) {
  const { Database } = await initSqlJs();
  const database = new Database();
  try {
    const simulation = await createSimulation(createSqlJsConnection(database));
    for (const [planIndex, plan] of plans.entries())
      await playCallPlan(simulation, plan, planIndex);

    // Every late or unreadable entry gets the chance to double its call.
    await simulation.phone.services.clock.waitForDuration(4 * HOUR_MS);
    await simulation.runAction({ type: 'set_permission', name: 'phoneState', status: 'granted' });
    await simulation.runAction({ type: 'set_permission', name: 'callLog', status: 'granted' });
    await simulation.runAction({ type: 'sync' });
    await simulation.runAction({ type: 'import' });
  } finally {
    database.close();
  }
}

test(
  'stores each call exactly once and keeps what the user did, under any mix of faults',
  () =>
    fc.assert(fc.asyncProperty(callPlansArbitrary, checkCallPlans), {
      numRuns: CASE_COUNT,
      seed: SEED,
    }),
  CASE_COUNT * TIMEOUT_PER_CASE_MS,
);
