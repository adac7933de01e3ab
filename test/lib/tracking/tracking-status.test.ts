import { buildCall } from '@/dev/data/builders';
import { createPermissionStatuses, createPhoneStore } from '@/dev/fakes/phone-state';
import { createFormatter } from '@/lib/format/formatter';
import {
  formatTrackingSummary,
  getTrackingStatus,
  isRequiredPermissionMissing,
} from '@/lib/tracking/tracking-status';

const ALL_GRANTED = createPermissionStatuses('granted');
const TODAY = '2027-03-09';
const formatter = createFormatter(createPhoneStore().getState().localeSettings, 'US');

test.each([
  [{}, 'on'],
  [{ contacts: 'denied' }, 'on'],
  [{ callLog: 'denied' }, 'limited'],
  [{ notifications: 'blocked' }, 'limited'],
  [{ phoneState: 'denied' }, 'off'],
] as const)('with permissions %j, tracking is %s', (permissions, expectedStatus) => {
  expect(getTrackingStatus({ ...ALL_GRANTED, ...permissions })).toBe(expectedStatus);
});

test.each([
  ['phoneState', true],
  ['notifications', true],
  ['callLog', false],
  ['contacts', false],
])('with %s denied, isRequiredPermissionMissing returns %s', (name, expectedResult) => {
  expect(isRequiredPermissionMissing({ ...ALL_GRANTED, [name]: 'denied' })).toBe(expectedResult);
});

test.each([
  ['2027-03-09T15:48:00-05:00', 'On · last call today, 3:48 PM'],
  ['2027-03-05T09:05:00-05:00', 'On · last call Mar 5, 9:05 AM'],
  ['2026-12-30T09:05:00-05:00', 'On · last call Dec 30, 2026, 9:05 AM'],
])('summarizes a last call at %s as "%s"', (start, expectedSummary) => {
  expect(formatTrackingSummary('on', buildCall({ start }), TODAY, formatter)).toBe(expectedSummary);
});

test.each([
  ['on', 'On'],
  ['limited', 'Limited · a permission is missing'],
  ['off', 'Off · needs the Phone permission'],
] as const)('summarizes the status %s without a call as "%s"', (status, expectedSummary) => {
  expect(formatTrackingSummary(status, null, TODAY, formatter)).toBe(expectedSummary);
});
