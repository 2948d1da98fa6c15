import { createI18n } from './i18n';
import { LANGUAGE_TAGS } from './languages';
import { duration, lastSeen, timeAgo } from './times';

const afternoon = new Date(2026, 2, 4, 15, 7);
const at = afternoon.toISOString();
const beforeMidnight = new Date(2026, 2, 4, 23, 59).getTime();
const afterMidnight = new Date(2026, 2, 5, 0, 1).getTime();

const ago = (tag, seconds) => timeAgo(createI18n(tag), at, afternoon.getTime() + seconds * 1000);

test.each([
  ['en', 'just now'],
  ['de', 'gerade eben'],
  ['ar', 'الآن'],
])('in %s a fresh tap, or one dated in the future, is %s', (tag, text) => {
  expect([0, 4, -1, -86_400].map((seconds) => ago(tag, seconds))).toEqual(Array(4).fill(text));
});

test.each([
  ['en', 5, '5 seconds ago'],
  ['en', 119, '1 minute ago'],
  ['de', 60, 'vor 1 Minute'],
  ['de', 3 * 86_400, 'vor 3 Tagen'],
  ['ar', 120, 'منذ دقيقتين'],
  ['ar', 300, 'منذ 5 دقائق'],
  ['ar', 2 * 86_400, 'منذ يومين'],
  ['hi', 30, '30 सेकंड पहले'],
])('in %s a tap %d seconds old is %s', (tag, seconds, text) => {
  expect(ago(tag, seconds)).toBe(text);
});

test.each([
  ['en', 0, '1 second'],
  ['de', 120, '2 Minuten'],
  ['ar', 2, 'ثانيتين'],
])('in %s a wait of %d seconds is %s', (tag, seconds, text) => {
  expect(duration(createI18n(tag), seconds)).toBe(text);
});

test.each([
  ['en', 24, 'Last seen 15:07', 'Last seen Mar 4, 2026, 15:07'],
  ['en', 12, 'Last seen 3:07 PM', 'Last seen Mar 4, 2026, 3:07 PM'],
  ['de', 24, 'Letzter Kontakt um 15:07', 'Letzter Kontakt am 4. März 2026 um 15:07'],
  ['de', 12, 'Letzter Kontakt um 3:07 nachm.', 'Letzter Kontakt am 4. März 2026 um 3:07 nachm.'],
  ['ar', 24, 'آخر اتصال: 15:07', 'آخر اتصال: 4 مارس 2026، 15:07'],
  ['ar', 12, 'آخر اتصال: 3:07 م', 'آخر اتصال: 4 مارس 2026، 3:07 م'],
  ['zh-Hans', 12, '上次连接：下午 3:07', '上次连接：2026-03-04 下午 3:07'],
])(
  'in %s with %d hours, last seen names the day only if it is not today',
  (tag, hours, today, earlier) => {
    const i18n = createI18n(tag);
    expect(lastSeen(i18n, at, beforeMidnight, hours === 24)).toBe(today);
    expect(lastSeen(i18n, at, afterMidnight, hours === 24)).toBe(earlier);
  }
);

test.each(LANGUAGE_TAGS)("%s follows the phone's clock setting", (tag) => {
  expect(lastSeen(createI18n(tag), at, beforeMidnight, true)).toContain('15:07');
  expect(lastSeen(createI18n(tag), at, beforeMidnight, false)).toContain(' 3:07');
});
