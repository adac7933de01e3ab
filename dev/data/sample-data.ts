import { COLORS } from '@/constants/theme';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { createRandom } from '@/dev/data/random';
import type { SeedData } from '@/dev/data/seed-data';
import type { Call } from '@/lib/calls/call';
import { completeCall } from '@/lib/calls/call-transitions';
import type { Contact } from '@/lib/services';
import type { Tag } from '@/lib/tags/tag';
import {
  addLocalDays,
  getLocalDate,
  getTimeMsAtOffset,
  getWeekday,
  MINUTE_MS,
} from '@/lib/time/local-time';
import type { LocalTime } from '@/lib/time/local-time';

const { blue, gold, green, orange, pink, purple, slate, teal } = COLORS.light;
const ROUNDING_MINUTES = 6;
const HISTORY_DAY_COUNT = 38;

export const SAMPLE_TAGS = {
  acme: buildTag({ id: 'acme', name: 'Acme', colour: blue, hourlyRateMinor: 30_000 }),
  harbor: buildTag({
    id: 'harbor',
    name: 'Harbor Dental',
    colour: orange,
    hourlyRateMinor: 25_000,
  }),
  northwind: buildTag({
    id: 'northwind',
    name: 'Northwind',
    colour: purple,
    hourlyRateMinor: 27_500,
  }),
  okafor: buildTag({ id: 'okafor', name: 'Okafor Trust', colour: green }),
  lease: buildTag({ id: 'lease', name: 'Lease renewal', kind: 'project', colour: teal }),
  merger: buildTag({ id: 'merger', name: 'Merger', kind: 'project', colour: gold }),
  advice: buildTag({ id: 'advice', name: 'Advice', kind: 'service', colour: pink }),
  drafting: buildTag({ id: 'drafting', name: 'Drafting', kind: 'service', colour: slate }),
};

interface Caller {
  contactName: string | null;
  phoneNumberE164: string;
  tags: Tag[];
}

const { acme, harbor, northwind, okafor, lease, merger, advice, drafting } = SAMPLE_TAGS;
const DANA: Caller = {
  contactName: 'Dana Whitlock',
  phoneNumberE164: '+12025550143',
  tags: [acme],
};
const FARID: Caller = {
  contactName: 'Farid Haddad',
  phoneNumberE164: '+13125550187',
  tags: [northwind],
};
const ELIN: Caller = {
  contactName: 'Elin Sørensen',
  phoneNumberE164: '+16175550129',
  tags: [harbor],
};
const NGOZI: Caller = {
  contactName: 'Ngozi Okafor',
  phoneNumberE164: '+16465550164',
  tags: [okafor],
};
const MOM: Caller = { contactName: 'Mom', phoneNumberE164: '+15035550101', tags: [] };
const UNKNOWN: Caller = { contactName: null, phoneNumberE164: '+12025550178', tags: [] };
const CLIENT_CALLERS = [DANA, FARID, ELIN, NGOZI];

export const SAMPLE_CONTACTS: Contact[] = [...CLIENT_CALLERS, MOM].map((caller) => ({
  name: caller.contactName ?? '',
  numbers: [caller.phoneNumberE164],
}));

const NOTES = [
  '',
  '',
  'Agreed next steps.',
  'Went through the break clause.',
  'Questions about the draft.',
];

type ScheduledCall = [dayOffset: number, time: LocalTime, overrides: CallOverrides];

const RECENT_CALLS: ScheduledCall[] = [
  [0, '15:48', { ...DANA, durationSec: 1334, tags: [acme, lease] }],
  [0, '13:05', { ...UNKNOWN, durationSec: 422, direction: 'outgoing' }],
  [0, '09:20', { ...FARID, durationSec: 1180, direction: 'outgoing' }],
  [
    -1,
    '18:40',
    { ...MOM, durationSec: 895, status: 'suppressed', suppressReason: 'excluded_contact' },
  ],
  [-1, '16:31', { ...ELIN, durationSec: 249 }],
  [
    -1,
    '14:10',
    {
      ...DANA,
      durationSec: 2490,
      direction: 'outgoing',
      status: 'billable',
      tags: [acme, advice],
      note: 'Reviewed the landlord’s counter-offer.',
    },
  ],
  [-1, '11:00', { ...FARID, durationSec: 1080, status: 'billable', source: 'manual' }],
  [-1, '09:14', { ...UNKNOWN, durationSec: 72, status: 'not_billable' }],
  [-2, '19:40', { ...ELIN, durationSec: 2109, status: 'suppressed' }],
];

function scheduleEarlierCalls(today: string): ScheduledCall[] {
  const random = createRandom(2027);
  const calls: ScheduledCall[] = [];
  for (let dayOffset = -2; dayOffset >= -HISTORY_DAY_COUNT; dayOffset -= 1) {
    const weekday = getWeekday(addLocalDays(today, dayOffset));
    if (weekday === 0 || weekday === 6) continue;

    for (const hour of ['09', '11', '13', '14', '16'].filter(() => random.getBoolean(0.75))) {
      const caller = random.pickItem([DANA, UNKNOWN, ...CLIENT_CALLERS]);
      const decision: CallOverrides =
        caller === UNKNOWN
          ? { status: 'not_billable' }
          : {
              status: 'billable',
              tags: [...caller.tags, random.pickItem([lease, merger, advice, drafting])],
              note: random.pickItem(NOTES),
            };
      const direction = random.getBoolean(0.5) ? 'incoming' : 'outgoing';
      const overrides: CallOverrides = {
        ...caller,
        ...decision,
        direction,
        durationSec: random.getInteger(90, 2100),
      };
      calls.push([dayOffset, `${hour}:${random.getInteger(10, 30)}`, overrides]);
    }
  }
  return calls;
}

/** Returns about a month of a lawyer's calls, up to `timeMs`. */
export function createSampleData(timeMs: number, utcOffsetMinutes: number): Required<SeedData> {
  const today = getLocalDate(timeMs, utcOffsetMinutes);

  function buildScheduledCall([dayOffset, time, overrides]: ScheduledCall): Call {
    const startedAt = getTimeMsAtOffset(addLocalDays(today, dayOffset), time, utcOffsetMinutes);
    return buildCall({
      id: `sample-${startedAt / MINUTE_MS}`,
      startedAt,
      utcOffsetMinutes,
      ...overrides,
    });
  }

  const recentCalls = RECENT_CALLS.map(buildScheduledCall).filter((call) => call.endedAt < timeMs);
  const earlierCalls = scheduleEarlierCalls(today)
    .map(buildScheduledCall)
    .map((call) => completeCall(call, ROUNDING_MINUTES));

  return {
    calls: [...recentCalls, ...earlierCalls],
    tags: Object.values(SAMPLE_TAGS),
    clientNumbers: CLIENT_CALLERS.flatMap(({ phoneNumberE164, tags }) =>
      tags.map((tag) => ({ phoneNumberE164, tagId: tag.id })),
    ),
    excludedContacts: [{ id: 'mom', phoneNumberE164: MOM.phoneNumberE164, label: 'Mom' }],
    settings: { roundingMinutes: ROUNDING_MINUTES },
  };
}
