import { previewBilling } from '@/lib/billing/billing';
import type { Call } from '@/lib/calls/call';
import { INCLUDES_RINGING_LABEL, UNCERTAIN_DURATION_LABEL } from '@/lib/calls/call-labels';
import { isDurationUncertain } from '@/lib/calls/call-transitions';
import { formatDuration } from '@/lib/format/duration';
import { createFormatter } from '@/lib/format/formatter';
import type { Formatter } from '@/lib/format/formatter';
import type { Runtime } from '@/lib/runtime';
import type { Prompt } from '@/lib/services';
import type { Settings } from '@/lib/settings/settings';
import { findClient } from '@/lib/tags/tag';

type PromptSettings = Pick<Settings, 'lockEnabled' | 'roundingMinutes'>;

/** With the app lock on, a prompt has no caller, client or amount. */
function getPrivateDetails(
  call: Call,
  settings: PromptSettings,
  formatter: Formatter,
): { caller?: string; clientName?: string; amountText?: string } {
  if (settings.lockEnabled) return {};
  const { amount } = previewBilling(call, settings.roundingMinutes);
  return {
    caller: formatter.formatCaller(call),
    clientName: findClient(call.tags)?.name,
    amountText: amount ? formatter.formatMoney(amount) : undefined,
  };
}

function createPrompt(call: Call, settings: PromptSettings, formatter: Formatter): Prompt {
  const { caller, clientName, amountText } = getPrivateDetails(call, settings, formatter);
  const ringingLabel = call.durationAccuracy === 'includes_ringing' && INCLUDES_RINGING_LABEL;
  const bodyParts = isDurationUncertain(call)
    ? [UNCERTAIN_DURATION_LABEL, clientName, 'Tap to check it']
    : [formatDuration(call.durationSec), ringingLabel, clientName, amountText];

  return {
    callId: call.id,
    title: `Billable? ${caller ?? `Call at ${formatter.formatStartTime(call)}`}`,
    body: bodyParts.filter(Boolean).join(' · '),
    hasActions: !isDurationUncertain(call),
  };
}

/**
 * Prompts for each call with `isPromptPending`. The flag is cleared last: after a process stop in
 * between, the next run replaces the prompt instead of losing it.
 */
export function showPendingPrompts(runtime: Runtime): Promise<void> {
  const { repositories, locale, notifications, permissions } = runtime;

  return runtime.writeQueue.runTask(async () => {
    const calls = await repositories.calls.listCallsToPrompt();
    if (calls.length === 0) return;

    // Without the permission, the pending banner on the Calls screen takes over.
    if ((await permissions.getStatuses()).notifications === 'granted') {
      const settings = await repositories.settings.getSettings();
      const formatter = createFormatter(locale.getSettings(), locale.getPhoneRegion());
      for (const call of calls) {
        await notifications.showPrompt(createPrompt(call, settings, formatter));
      }
    }
    await repositories.calls.clearPromptFlags(calls.map((call) => call.id));
  });
}
