import { ForbiddenError } from '../../src/rules/permissions';
import { sumShiftHours } from '../../src/rules/shifts';
import {
  copyPreviousWeek,
  deleteShift,
  repeatShift,
} from '../../src/services/shifts/commands';
import {
  listRoster,
  listUpcomingShifts,
} from '../../src/services/shifts/queries';
import {
  getWeekPeriod,
  toInstant,
  toInterval,
  toLocalDate,
  toLocalTime,
} from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { addRanger, addShift, addStaff, editRecord } from '../support/records';
import { expectFieldErrors, TestReserve } from '../support/TestReserve';

const NEXT_MONDAY = '2027-01-11';

let reserve;
let ranger;
let colleague;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ranger = await addRanger(reserve);
  colleague = await addStaff(reserve, { name: 'Kilo 2' });
});

/** `start` and `end` are local `MM-DD HH:mm` in 2027. */
function planShift(start, end, overrides) {
  const parseInstant = (text) => toInstant(...`2027-${text}`.split(' '));
  return addShift(reserve, {
    staffId: ranger.id,
    start: parseInstant(start),
    end: parseInstant(end),
    ...overrides,
  });
}

/** Each person's shifts in one week, in name order. */
async function listWeek(weekStart) {
  const formatInstant = (value) =>
    `${toLocalDate(value).slice(5)} ${toLocalTime(value)}`;
  const rows = await reserve.listRows(listRoster, weekStart);
  return rows.map(({ shifts }) =>
    shifts.map(
      ({ start, end }) => `${formatInstant(start)} to ${formatInstant(end)}`,
    ),
  );
}

test.each(['01-04 08:00', '01-04 07:59'])(
  'a shift from 08:00 cannot end at %s',
  async (end) => {
    await expectFieldErrors(planShift('01-04 08:00', end), {
      end: 'The end must be after the start',
    });
  },
);

describe('beside a shift from 08:00 to 16:00', () => {
  let shift;

  beforeEach(async () => {
    shift = await planShift('01-04 08:00', '01-04 16:00', { area: 'East Dam' });
  });

  test.each([
    ['01-04 15:59', '01-04 20:00'],
    ['01-03 22:00', '01-04 08:01'],
    ['01-04 10:00', '01-04 11:00'],
    ['01-01 06:00', '01-09 06:00'],
  ])('%s to %s is refused with that shift named', async (start, end) => {
    await expectFieldErrors(planShift(start, end), {
      start: 'Overlaps a shift of Kilo 1: Today, 08:00 – 16:00 · East Dam',
    });
  });

  test('back-to-back and overnight shifts are valid', async () => {
    await planShift('01-04 00:00', '01-04 08:00');
    await planShift('01-04 16:00', '01-05 02:00');

    expect((await listWeek(START_DATE))[0]).toHaveLength(3);
  });

  test('deleting the shift empties the week', async () => {
    await reserve.saveConfirmed(deleteShift, shift);

    expect(await listWeek(START_DATE)).toEqual([[], []]);
  });

  test('the shift can be moved over its own time', async () => {
    await editRecord(reserve, shift, { end: toInstant(START_DATE, '18:00') });

    expect(await listWeek(START_DATE)).toEqual([
      ['01-04 08:00 to 01-04 18:00'],
      [],
    ]);
  });

  test('a colleague can work the same hours, unseen by the ranger', async () => {
    await addShift(reserve, { staffId: colleague.id });

    const { rows } = await reserve.runQueryAs(
      ranger,
      listRoster,
      { limit: 10 },
      START_DATE,
    );

    expect(rows).toMatchObject([
      { name: 'Kilo 1', shifts: [{ id: shift.id }] },
    ]);
  });
});

test('a ranger cannot list the upcoming shifts of a colleague', async () => {
  await expect(
    reserve.runQueryAs(ranger, listUpcomingShifts, { limit: 10 }, colleague.id),
  ).rejects.toThrow(ForbiddenError);
});

test.each([
  [START_DATE, 2],
  [NEXT_MONDAY, 6],
])(
  'a Sunday night shift gives the week of %s %d hours',
  async (weekStart, expectedHours) => {
    await planShift('01-10 22:00', '01-11 06:00');

    const [{ shifts }] = await reserve.listRows(listRoster, weekStart);

    expect(sumShiftHours(shifts, toInterval(getWeekPeriod(weekStart)))).toBe(
      expectedHours,
    );
  },
);

test('a shift that ends at midnight is not in the next week', async () => {
  await planShift('01-10 16:00', '01-11 00:00');

  expect(await listWeek(NEXT_MONDAY)).toEqual([[], []]);
});

describe('copying last week', () => {
  function copyWeek(weekStart = NEXT_MONDAY) {
    return reserve.confirmCommand(copyPreviousWeek, { weekStart });
  }

  test('takes only the shifts that start in it', async () => {
    await planShift('01-03 22:00', '01-04 06:00');
    await planShift('01-06 22:00', '01-07 06:00');

    await copyWeek();

    expect(await listWeek(NEXT_MONDAY)).toEqual([
      ['01-13 22:00 to 01-14 06:00'],
      [],
    ]);
  });

  test('twice adds the shifts once', async () => {
    await planShift('01-04 08:00', '01-04 16:00');

    await Promise.all([copyWeek(), copyWeek()]);

    expect((await listWeek(NEXT_MONDAY))[0]).toHaveLength(1);
  });

  test('lists clashes and leaves them out', async () => {
    await planShift('01-04 08:00', '01-04 16:00');
    await addShift(reserve, { staffId: colleague.id });
    await planShift('01-11 12:00', '01-11 20:00');

    const { question } = await reserve.runCommand(copyPreviousWeek, {
      weekStart: NEXT_MONDAY,
    });
    await copyWeek();

    expect(question.message).toContain('Kilo 1: Mon 11 Jan, 12:00 – 20:00');
    expect(await listWeek(NEXT_MONDAY)).toEqual([
      ['01-11 12:00 to 01-11 20:00'],
      ['01-11 08:00 to 01-11 16:00'],
    ]);
  });

  test('leaves out staff who are no longer active', async () => {
    await addShift(reserve, { staffId: ranger.id });
    await addShift(reserve, { staffId: colleague.id });
    await reserve.openAt('2027-01-08', '06:00');
    await editRecord(reserve, colleague, { active: false });

    expect(await copyWeek()).toEqual({ status: 'saved', value: 1 });
  });

  test('keeps local times across daylight saving', async () => {
    setTimeZone('Europe/Berlin');
    await planShift('03-22 06:00', '03-22 14:00');

    await copyWeek('2027-03-29');

    expect((await listWeek('2027-03-29'))[0]).toEqual([
      '03-29 06:00 to 03-29 14:00',
    ]);
  });

  test('says so if there is nothing to copy', async () => {
    expect((await copyWeek()).fieldErrors).toEqual({
      root: 'The week before has no shifts to copy.',
    });
  });
});

describe('repeating a shift', () => {
  function repeatNightShift() {
    return reserve.saveCommand(repeatShift, {
      staffIds: [ranger.id, colleague.id],
      days: [1, 3],
      startTime: '22:00',
      endTime: '06:00',
      firstDate: START_DATE,
      weekCount: '2',
      area: '',
    });
  }

  test('covers each chosen ranger, day and week', async () => {
    const expected = [
      '01-11 22:00 to 01-12 06:00',
      '01-13 22:00 to 01-14 06:00',
    ];

    expect(await repeatNightShift()).toBe(8);
    expect(await listWeek(NEXT_MONDAY)).toEqual([expected, expected]);
  });

  test('a second time is refused, because every shift clashes', async () => {
    await repeatNightShift();

    await expectFieldErrors(repeatNightShift(), {
      root: expect.stringContaining('Every shift clashes'),
    });
  });
});
