import { isGranted } from '@/dev/fakes/phone-state';
import type { PhoneEvent } from '@/lib/services';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/local-time';
import { ENTRY_TYPES } from '@/lib/tracking/call-log-entry';
import type { CallPlan } from '@/test/lib/tracking/exactly-once/arbitraries';
import type { Simulation } from '@/test/lib/tracking/exactly-once/simulation';

/** Plays one call, and its second call if it has one, as Android reports them. */
export async function playCallPlan(simulation: Simulation, plan: CallPlan, planIndex: number) {
  const { phone, model, runAction } = simulation;
  const { clock, phoneEvents } = phone.services;

  function sendBroadcasts(state: PhoneEvent['state'], number: string) {
    if (plan.sources === 'entry') return;
    const numbersByOrder = {
      none: [number],
      number_first: [number, undefined],
      number_last: [undefined, number],
    };
    const hasNumber = isGranted(phone.store, 'callLog');
    for (const broadcastNumber of hasNumber ? numbersByOrder[plan.duplicateOrder] : [undefined]) {
      phoneEvents.receiveBroadcast({ state, number: broadcastNumber });
    }
  }

  /** Plays a call up to its hang-up. `playTalkTime` is null if nobody answers. */
  async function playCall(
    number: string,
    direction: CallPlan['direction'],
    playTalkTime: (() => Promise<void>) | null,
  ) {
    const wasFullyTracking = simulation.isFullyTracking();
    const at = clock.getTimeMs();
    const isMissed = direction === 'incoming' && !playTalkTime;
    const actualCall = { number, ringingStartedAt: at };
    if (!isMissed) model.addActualCall(actualCall);

    await clock.waitForDuration(plan.entryLeadMs);
    sendBroadcasts(direction === 'incoming' ? 'ringing' : 'offhook', number);
    await clock.waitForDuration(plan.ringingMs);
    if (direction === 'incoming' && playTalkTime) sendBroadcasts('offhook', number);
    const answeredAt = clock.getTimeMs();
    await playTalkTime?.();

    const durationSec = Math.floor((clock.getTimeMs() - answeredAt) / SECOND_MS);
    const type = ENTRY_TYPES[isMissed ? 'missed' : direction];
    const visibleAt = clock.getTimeMs() + plan.entryDelayMs;
    if (plan.sources !== 'events') {
      phone.store.setState(({ callLogEntries }) => ({
        callLogEntries: [...callLogEntries, { type, at, durationSec, number, visibleAt }],
      }));
    }
    if (durationSec >= 5 && wasFullyTracking && simulation.isFullyTracking()) {
      model.expectCall(actualCall, visibleAt);
    }
  }

  const firstNumber = `+1202555010${planIndex}`;
  const secondNumber = `+1415555010${planIndex}`;

  async function playFirstTalkTime() {
    const { secondCall, actionDuringCall } = plan;
    await clock.waitForDuration(Math.floor(plan.talkMs / 2));
    // Only its entry separates a second call from the first, and an internet call has none.
    if (secondCall && plan.sources !== 'events') {
      const playTalkTime = () => clock.waitForDuration(secondCall.talkMs);
      await playCall(secondNumber, 'incoming', secondCall.isAnswered ? playTalkTime : null);
      if (!secondCall.isAnswered) sendBroadcasts('offhook', firstNumber);
    }
    if (actionDuringCall) await runAction(actionDuringCall);
    await clock.waitForDuration(Math.ceil(plan.talkMs / 2));
  }

  await clock.waitForDuration(plan.gapMs);
  await playCall(firstNumber, plan.direction, plan.isAnswered ? playFirstTalkTime : null);
  sendBroadcasts('idle', firstNumber);

  // Within a minute of an entry with no idle event, new events count as its late broadcasts.
  const hasIdleEvent = plan.sources !== 'entry' && isGranted(phone.store, 'phoneState');
  if (!hasIdleEvent) await clock.waitForDuration(MINUTE_MS);

  if (plan.syncAfterCall) await runAction(plan.syncAfterCall);
  for (const action of plan.laterActions) await runAction(action);
}
