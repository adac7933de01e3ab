import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { createPhoneStore } from '@/dev/fakes/phone-state';
import { buildPdfHtml } from '@/lib/export/build-pdf-html';
import { createFormatter } from '@/lib/format/formatter';

function buildHtml(callOverrides: CallOverrides[], { uses24HourClock = false } = {}) {
  const { localeSettings } = createPhoneStore().getState();
  return buildPdfHtml(callOverrides.map(buildCall), {
    dateRange: { from: '2027-03-01', to: '2027-03-31' },
    today: '2027-04-01',
    formatter: createFormatter({ ...localeSettings, uses24HourClock }, 'US'),
  });
}

/** Returns the text of the body, with ` | ` between its elements. */
function extractText(html: string) {
  return html.slice(html.indexOf('<body>')).replace(/(\s*<[^>]+>\s*)+/g, ' | ');
}

test('has the title and the date range', async () => {
  expect(extractText(await buildHtml([{}]))).toContain('Unlogged calls | Mar 1 – Mar 31, 2027');
});

test('gives the count, the total minutes and the count of each status', async () => {
  const html = await buildHtml([
    { status: 'not_billable', durationSec: 600 },
    { status: 'not_billable', durationSec: 90 },
    { status: 'suppressed', durationSec: 15 },
  ]);

  expect(extractText(html)).toContain(
    'Calls | 3 | Total minutes | 11.75 | Pending | 0 | Not billable | 2 | Suppressed | 1 |',
  );
});

test('rounds the total minutes once', async () => {
  const html = await buildHtml(Array(3).fill({ durationSec: 100 }));

  expect(extractText(html)).toContain('Total minutes | 5 |');
});

test('ends the table with the total duration', async () => {
  const html = await buildHtml([{ durationSec: 3600 }, { durationSec: 65 }]);

  expect(extractText(html)).toContain('Total of 2 calls | 1:01:05');
});

test('lists each field of a call', async () => {
  const html = await buildHtml([
    {
      start: '2027-03-31T22:00:00-04:00',
      status: 'suppressed',
      contactName: 'Dana Whitlock',
      tags: [buildTag()],
      note: 'Evening call',
    },
  ]);

  expect(extractText(html)).toContain(
    'Wed, Mar 31, 2027 | 10:00 PM | Dana Whitlock | (202) 555-0143 | Incoming | Suppressed | Outside hours | Acme | Evening call | 02:00',
  );
});

test('names a withheld number', async () => {
  expect(extractText(await buildHtml([{ phoneNumberE164: null }]))).toContain('| Unknown number |');
});

test('follows the 24-hour setting', async () => {
  const html = await buildHtml([{ start: '2027-03-31T22:00:00-04:00' }], { uses24HourClock: true });

  expect(extractText(html)).toContain('| 22:00 |');
});

test('keeps a note in full', async () => {
  const note = 'n'.repeat(500);

  expect(await buildHtml([{ note }])).toContain(note);
});

const MARKUP = '<img src="x"> &amp;';

test.each<[string, CallOverrides]>([
  ['contact name', { contactName: MARKUP }],
  ['raw number', { phoneNumberE164: null, rawNumber: MARKUP }],
  ['tag name', { tags: [buildTag({ name: MARKUP })] }],
  ['note', { note: MARKUP }],
])('escapes markup in a %s', async (_, overrides) => {
  const html = await buildHtml([overrides]);

  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38;amp;');
  expect(html).not.toContain('<img');
});

test('loads no other resource', async () => {
  expect(await buildHtml([{}])).not.toMatch(/src=|href=|url\(|@import|<script/);
});

test('repeats the table header on each page', async () => {
  expect(await buildHtml([{}])).toContain('thead { display: table-header-group; }');
});

test('keeps each row on one page', async () => {
  expect(await buildHtml([{}])).toContain('tr { break-inside: avoid; }');
});
