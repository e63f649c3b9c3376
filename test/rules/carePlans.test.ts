import { getCourseStatus, listIntervalTimes } from '../../src/rules/carePlans';
import { getRoundStatus } from '../../src/rules/occurrences';
import { toInstant } from '../../src/utils/dates';

test('every 3 hours from 07:30 fills the day', () => {
  expect(listIntervalTimes('07:30', 3).join(' ')).toBe(
    '01:30 04:30 07:30 10:30 13:30 16:30 19:30 22:30',
  );
});

test.each([
  [{ pendingCount: 1, doneCount: 0 }, '06:59', 'upcoming'],
  [{ pendingCount: 1, doneCount: 0 }, '07:59', 'due'],
  [{ pendingCount: 1, doneCount: 29 }, '08:00', 'overdue'],
  [{ pendingCount: 0, doneCount: 1 }, '08:00', 'done'],
  [{ pendingCount: 0, doneCount: 0 }, '08:00', 'skipped'],
])('a 07:00 round with %j at %s is %s', (counts, time, expected) => {
  const round = { ...counts, dueAt: toInstant('2027-01-04', '07:00') };

  expect(getRoundStatus(round, toInstant('2027-01-04', time))).toBe(expected);
});

test.each([
  ['running', { active: true, isElephantActive: true, time: '20:00' }],
  ['finished', { active: true, isElephantActive: true, time: '20:01' }],
  ['paused', { active: true, isElephantActive: false, time: '12:00' }],
  ['stopped', { active: false, isElephantActive: true, time: '12:00' }],
])(
  'a course that ends at 20:00 is %s with %j',
  (expected, { active, isElephantActive, time }) => {
    const course = {
      active,
      lastDoseDate: '2027-01-04',
      lastDoseTime: '20:00',
    };

    expect(
      getCourseStatus(course, isElephantActive, toInstant('2027-01-04', time)),
    ).toBe(expected);
  },
);
