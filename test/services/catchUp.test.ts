import { listAlertGroups } from '../../src/services/alerts/queries';
import { confirmClock } from '../../src/services/reserve/commands';
import { addFedElephant, listDueTimes } from '../support/care';
import { START_DATE } from '../support/createTestDevice';
import { getStock, listAlerts } from '../support/queries';
import { addIncident } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;
let hay;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ({ hay } = await addFedElephant(reserve, { times: ['07:00', '19:00'] }));
});

function getClockProblem() {
  return reserve.alertPassOutcomes.at(-1).clockProblem;
}

function listOverdueAlerts() {
  return listAlerts(reserve, 'overdue_feeding');
}

describe('after 21 days closed', () => {
  beforeEach(() => reserve.openAt('2027-01-25', '06:00'));

  test('every missed feeding has one alert, however often the app opens', async () => {
    await reserve.openAt('2027-01-25', '06:30');

    expect(await listOverdueAlerts()).toHaveLength(42);
  });

  test('nothing is deducted', async () => {
    expect(await getStock(reserve, hay)).toBe(100);
  });

  test('the missed feedings take one row of the alert list', async () => {
    expect(await reserve.listRows(listAlertGroups, false)).toMatchObject([
      { groupSize: 42 },
    ]);
  });
});

describe('the date question', () => {
  test.each([
    ['2027-02-08', '06:00', null],
    ['2027-02-09', '06:00', 'ahead'],
    [START_DATE, '05:58', null],
    ['2027-01-03', '06:00', 'behind'],
  ])('on %s at %s finds the problem %s', async (date, time, expected) => {
    await reserve.openAt(date, time);

    expect(getClockProblem()).toBe(expected);
  });

  test('names the date and fills in nothing until it is answered', async () => {
    await reserve.openAt('2028-01-04', '06:00');

    const { question } = await reserve.runCommand(confirmClock, {});

    expect(question.message).toContain('Tuesday 4 January 2028');
    expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-04 19:00']);
  });

  test('once confirmed fills in all 40 days', async () => {
    await reserve.openAt('2027-02-13', '06:00');

    await reserve.saveConfirmed(confirmClock, {});

    expect(await listOverdueAlerts()).toHaveLength(80);
  });

  test('does not suppress the alert of a new incident', async () => {
    await reserve.openAt('2028-01-04', '06:00');

    await addIncident(reserve, { severity: 'critical' });

    expect(await listAlerts(reserve, 'incident')).toHaveLength(1);
  });
});

describe.each(['2020-01-01', '2027-01-14', '2028-01-04'])(
  'after a wrong date of %s is corrected',
  (wrongDate) => {
    beforeEach(async () => {
      await reserve.openAt(wrongDate, '12:00');
      await reserve.openAt(START_DATE, '06:30');
      await reserve.saveConfirmed(confirmClock, {});
    });

    test('the date is no longer in doubt', () => {
      expect(getClockProblem()).toBeNull();
    });

    test('no feeding or alert of the wrong date remains', async () => {
      expect(listDueTimes(reserve)).toEqual(['01-04 07:00', '01-04 19:00']);
      expect(await listOverdueAlerts()).toEqual([]);
    });

    test('missed feedings alert on time', async () => {
      await reserve.openAt('2027-01-05', '08:00');

      expect(await listOverdueAlerts()).toHaveLength(3);
    });
  },
);
