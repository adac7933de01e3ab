import { useState } from 'react';
import type { ReactNode } from 'react';
import { DurationBanner } from '@/components/call-form/duration-banner';
import { DurationSheet } from '@/components/call-form/duration-sheet';
import { Banner } from '@/components/ui/banner';
import type { IconName } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { CallDetailForm } from '@/hooks/use-call-detail-form';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import type { Decision, SuppressReason } from '@/lib/calls/call';
import { STATUS_LABELS, SUPPRESS_REASON_LABELS } from '@/lib/calls/call-labels';
import { needsDurationCheck } from '@/lib/calls/call-transitions';

const STATUS_SEGMENTS = (['pending', 'billable', 'not_billable'] as const).map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

const SUPPRESSION_DETAILS: Record<SuppressReason, { icon: IconName; message: string }> = {
  outside_hours: {
    icon: 'bedtime',
    message: 'It started outside your work hours, so you weren’t asked. You can still bill it.',
  },
  excluded_contact: {
    icon: 'block',
    message: 'The number was excluded, so you weren’t asked. You can still bill this call.',
  },
};

/** The status control, with the banners that explain the call's state. */
export function StatusSection({ form }: { form: CallDetailForm }): ReactNode {
  const [durationCheck, setDurationCheck] = useState<{ shouldBill: boolean } | null>(null);
  const { call } = form;

  function changeStatus(status: Decision | 'pending'): void {
    if (needsDurationCheck(call, status)) setDurationCheck({ shouldBill: true });
    else form.updateDraft({ status });
  }

  function submitDuration(fields: CallDraft): void {
    form.updateDraft(durationCheck?.shouldBill ? { ...fields, status: 'billable' } : fields);
  }

  return (
    <>
      <SegmentedControl
        label="Status"
        segments={STATUS_SEGMENTS}
        value={call.status === 'suppressed' ? null : call.status}
        onChange={changeStatus}
      />
      {call.suppressReason && (
        <Banner
          tone="neutral"
          title={SUPPRESS_REASON_LABELS[call.suppressReason]}
          {...SUPPRESSION_DETAILS[call.suppressReason]}
        />
      )}
      {call.completed && (
        <Banner
          tone="success"
          icon="done-all"
          title="Completed"
          message="Later changes to rates and increments don’t affect it."
          action={{ label: 'Reopen', onPress: form.requestReopen }}
        />
      )}
      <DurationBanner call={call} onEditDuration={() => setDurationCheck({ shouldBill: false })} />
      {durationCheck && (
        <Overlay>
          <DurationSheet
            call={call}
            onSubmit={submitDuration}
            onClose={() => setDurationCheck(null)}
          />
        </Overlay>
      )}
    </>
  );
}
