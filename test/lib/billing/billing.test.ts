import { buildCall, buildTag } from '@/dev/data/builders';
import { calculateBilling, calculateTotals, previewBilling } from '@/lib/billing/billing';
import { completeCall, reopenCall, setCallTags } from '@/lib/calls/call-transitions';

function buildBillableCall(durationSec, clientOverrides = {}) {
  return buildCall({ status: 'billable', durationSec, tags: [buildTag(clientOverrides)] });
}

describe('billed duration', () => {
  test.each([
    [360, 6, 360],
    [361, 6, 720],
    [420, 6, 720],
    [420, 15, 900],
    [61, 1, 120],
    [421, 0, 421],
    [0, 6, 0],
  ])(
    'bills %i s with an increment of %i min as %i s',
    (durationSec, roundingMinutes, expectedSec) => {
      const call = buildCall({ durationSec });

      expect(previewBilling(call, roundingMinutes).billedSec).toBe(expectedSec);
    },
  );

  test.each([0, 1800])(
    'uses an override of %i s instead of the rounded duration',
    (billedDurationSec) => {
      const call = buildCall({ durationSec: 300, billedDurationSec });

      expect(previewBilling(call, 6).billedSec).toBe(billedDurationSec);
    },
  );

  test.each([
    [15, 900],
    [0, 420],
  ])('prefers the client increment of %i min to the default', (roundingMinutes, expectedSec) => {
    const call = buildBillableCall(420, { roundingMinutes });

    expect(previewBilling(call, 6).billedSec).toBe(expectedSec);
  });
});

describe('amount', () => {
  test.each([
    [42, 16_225, 'USD', 11_358],
    [30, 3225, 'USD', 1613],
    [50, 10_000, 'USD', 8333],
    [7, 10_000, 'JPY', 1167],
    [30, 0, 'USD', 0],
  ])(
    'bills %i min at %i %s minor units an hour as %i',
    (minutes, hourlyRateMinor, currency, amountMinor) => {
      const call = buildBillableCall(minutes * 60, { hourlyRateMinor, currency });

      expect(calculateBilling(call, 0).amount).toEqual({ amountMinor, currency });
    },
  );

  test('is null without a rate', () => {
    expect(calculateBilling(buildBillableCall(600), 0).amount).toBeNull();
  });

  test('is previewed for a pending call', () => {
    const call = buildCall({ durationSec: 1800, tags: [buildTag({ hourlyRateMinor: 8000 })] });

    expect(previewBilling(call, 0).amount).toEqual({ amountMinor: 4000, currency: 'USD' });
  });
});

describe('completed calls', () => {
  test('keep their increment when the setting changes', () => {
    const call = completeCall(buildBillableCall(420), 6);

    expect(calculateBilling(call, 15).billedSec).toBe(720);
  });

  test('keep their terms when they are completed again', () => {
    const call = completeCall(completeCall(buildBillableCall(420), 6), 15);

    expect(calculateBilling(call, 15).billedSec).toBe(720);
  });

  test.each([
    [8000, { amountMinor: 4000, currency: 'USD' }],
    [null, null],
  ])('keep a stored rate of %p when the client rate changes', (hourlyRateMinor, expectedAmount) => {
    const call = completeCall(buildBillableCall(1800, { hourlyRateMinor }), 0);
    const updatedClient = { ...call.tags[0], hourlyRateMinor: 20_000, currency: 'EUR' };

    const updatedCall = setCallTags(call, [updatedClient], 0);

    expect(calculateBilling(updatedCall, 0).amount).toEqual(expectedAmount);
  });

  test('take the terms of a new client', () => {
    const call = completeCall(buildBillableCall(1800, { hourlyRateMinor: 8000 }), 0);

    const movedCall = setCallTags(call, [buildTag({ hourlyRateMinor: 20_000 })], 0);

    expect(calculateBilling(movedCall, 0).amount.amountMinor).toBe(10_000);
  });

  test('use the current setting once reopened', () => {
    const call = reopenCall(completeCall(buildBillableCall(420), 6));

    expect(calculateBilling(call, 15).billedSec).toBe(900);
  });
});

describe('calculateTotals', () => {
  test('adds amounts that were rounded per call', () => {
    const call = buildBillableCall(1800, { hourlyRateMinor: 3225 });

    expect(calculateTotals([call, call], 0).amounts).toEqual([
      { amountMinor: 3226, currency: 'USD' },
    ]);
  });

  test('keeps currencies apart', () => {
    const calls = ['USD', 'EUR'].map((currency) =>
      buildBillableCall(3600, { hourlyRateMinor: 100, currency }),
    );

    expect(calculateTotals(calls, 0).amounts).toEqual([
      { amountMinor: 100, currency: 'EUR' },
      { amountMinor: 100, currency: 'USD' },
    ]);
  });

  test.each(['pending', 'not_billable', 'suppressed'])('bills nothing for a %s call', (status) => {
    const call = buildCall({ status, tags: [buildTag({ hourlyRateMinor: 8000 })] });

    expect(calculateTotals([call], 6)).toEqual({
      callCount: 1,
      durationSec: 120,
      billedSec: 0,
      amounts: [],
    });
  });
});
