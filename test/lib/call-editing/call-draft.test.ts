import { buildCall, buildTag } from '@/dev/data/builders';
import { previewBilling } from '@/lib/billing/billing';
import { applyCallDraft, selectChangedFields, toggleDraftTag } from '@/lib/call-editing/call-draft';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { completeCall } from '@/lib/calls/call-transitions';

const ACME = buildTag({ name: 'Acme', hourlyRateMinor: 8000 });
const NORTHWIND = buildTag({ name: 'Northwind', hourlyRateMinor: 20_000 });
const LEASE = buildTag({ name: 'Lease', kind: 'project' });
const ADVICE = buildTag({ name: 'Advice', kind: 'service' });

test('a field that is set back to its stored value is no change', () => {
  const call = buildCall({ note: 'Lease', tags: [ACME, LEASE, ADVICE] });
  const draft: CallDraft = {
    note: 'Lease',
    status: 'pending',
    client: ACME,
    otherTags: [ADVICE, LEASE],
  };

  expect(selectChangedFields(call, draft)).toEqual({});
});

describe('status and tags', () => {
  test('a second client replaces the first', () => {
    const call = buildCall({ tags: [ACME, LEASE] });

    const editedCall = applyCallDraft(call, toggleDraftTag(call.tags, NORTHWIND), 0);

    expect(editedCall.tags).toEqual([NORTHWIND, LEASE]);
  });

  test('a service is added beside a project', () => {
    const call = buildCall({ tags: [ACME, LEASE] });

    const editedCall = applyCallDraft(call, toggleDraftTag(call.tags, ADVICE), 0);

    expect(editedCall.tags).toEqual([ACME, LEASE, ADVICE]);
  });

  test('toggling the selected client removes it', () => {
    const call = buildCall({ tags: [ACME, LEASE] });

    const editedCall = applyCallDraft(call, toggleDraftTag(call.tags, ACME), 0);

    expect(editedCall.tags).toEqual([LEASE]);
  });

  test('returning a completed call to pending reopens it', () => {
    const call = completeCall(buildCall({ status: 'billable', tags: [ACME] }), 6);

    expect(applyCallDraft(call, { status: 'pending' }, 6)).toMatchObject({
      completed: false,
      completedRoundingMinutes: null,
      completedRateMinor: null,
    });
  });

  test('a pending call cannot be completed', () => {
    expect(() => applyCallDraft(buildCall(), { completed: true }, 0)).toThrow(
      'status must be billable or not_billable',
    );
  });
});

describe('billing', () => {
  test.each([
    ['an open', false],
    ['a completed', true],
  ])('moving %s call of 30 min from 80/h to 200/h gives 100.00', (_description, completed) => {
    const openCall = buildCall({ status: 'billable', durationSec: 1800, tags: [ACME] });
    const call = applyCallDraft(openCall, { completed }, 0);

    const editedCall = applyCallDraft(call, { client: NORTHWIND }, 0);

    expect(previewBilling(editedCall, 0).amount).toEqual({ amountMinor: 10_000, currency: 'USD' });
  });

  test.each([
    [true, 720],
    [false, 900],
  ])(
    'an edit after the increment goes from 6 to 15 bills completed=%s at %i s',
    (completed, expectedSec) => {
      const call = applyCallDraft(
        buildCall({ status: 'billable', durationSec: 420 }),
        { completed },
        6,
      );

      const editedCall = applyCallDraft(call, { otherTags: [LEASE] }, 15);

      expect(previewBilling(editedCall, 15).billedSec).toBe(expectedSec);
    },
  );

  test.each([
    [360, 360],
    [361, 720],
  ])('a duration edited to %i s bills %i s at increment 6', (durationSec, expectedSec) => {
    const editedCall = applyCallDraft(buildCall(), { durationSec }, 6);

    expect(previewBilling(editedCall, 6).billedSec).toBe(expectedSec);
  });
});

describe('duration accuracy', () => {
  const uncertainCall = buildCall({ durationAccuracy: 'uncertain', note: 'duration uncertain' });

  test('a corrected duration is exact, and only the uncertainty leaves the note', () => {
    const draft = { durationSec: 600, note: 'duration uncertain\nLease' };

    expect(applyCallDraft(uncertainCall, draft, 0)).toMatchObject({
      durationAccuracy: 'exact',
      note: 'Lease',
    });
  });

  test('a corrected duration no longer includes ringing', () => {
    const call = buildCall({ durationAccuracy: 'includes_ringing' });

    expect(applyCallDraft(call, { durationSec: 60 }, 0).durationAccuracy).toBe('exact');
  });

  test.each([
    ['note', { note: 'Lease' }],
    ['date', { startedAt: Date.parse('2027-03-08T09:00:00-05:00') }],
  ])('a new %s leaves the duration uncertain', (_fieldName, draft) => {
    expect(applyCallDraft(uncertainCall, draft, 0).durationAccuracy).toBe('uncertain');
  });
});
