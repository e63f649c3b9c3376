import { findElephant } from '../../src/services/elephants/queries';
import { deleteMedicalRecord } from '../../src/services/medical/commands';
import {
  findMedicalRecord,
  getGrowth,
  listMedicalRecords,
} from '../../src/services/medical/queries';
import { toInstant } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { listColumn } from '../support/queries';
import {
  addElephant,
  addMedicalRecord,
  addRanger,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  getRefusal,
  TestReserve,
} from '../support/TestReserve';

const YESTERDAY = '2027-01-03T09:00:00.000Z';

let reserve;
let elephant;

beforeEach(async () => {
  reserve = await TestReserve.create();
  elephant = await addElephant(reserve);
});

function addRecord(overrides, options) {
  return addMedicalRecord(
    reserve,
    { elephantId: elephant.id, ...overrides },
    options,
  );
}

async function getHealthStatus() {
  return (await reserve.runQuery(findElephant, elephant.id)).healthStatus;
}

test('a new elephant is healthy', async () => {
  expect(await getHealthStatus()).toBe('healthy');
});

test('a record sets the health status', async () => {
  await addRecord({ statusAfter: 'injured' });

  expect(await getHealthStatus()).toBe('injured');
});

test('a record cannot be dated in the future', async () => {
  await expectFieldErrors(addRecord({ date: toInstant(START_DATE, '06:01') }), {
    date: 'Cannot be in the future',
  });
});

test.each(['49.9', '8000.1', '0'])(
  'a weight of %s kg is refused',
  async (weightKg) => {
    await expectFieldErrors(addRecord({ weightKg }), {
      weightKg: 'Must be between 50 and 8000',
    });
  },
);

test('the timeline is ordered by date, newest first', async () => {
  await addRecord({ findings: 'today' });
  await addRecord({ findings: 'yesterday', date: YESTERDAY });

  expect(
    await listColumn(reserve, 'findings', listMedicalRecords, elephant.id),
  ).toEqual(['today', 'yesterday']);
});

test('growth holds only measured values, oldest first', async () => {
  await addRecord({ weightKg: '8000' });
  await addRecord({ weightKg: '50', bodyCondition: 2, date: YESTERDAY });
  await addRecord();

  expect(await reserve.runQuery(getGrowth, elephant.id)).toMatchObject({
    weights: [{ value: 50 }, { value: 8000 }],
    bodyConditions: [{ at: YESTERDAY, value: 2 }],
  });
});

test('an edit by a manager keeps the author', async () => {
  const record = await addRecord({}, { actor: await addRanger(reserve) });

  await editRecord(reserve, record, { findings: 'Limping' });

  expect(await reserve.runQuery(findMedicalRecord, record.id)).toMatchObject({
    findings: 'Limping',
    authorName: 'Kilo 1',
  });
});

describe('a record older than the newest', () => {
  test('asks before it changes the status', async () => {
    await addRecord();

    const { question } = await getRefusal(
      addRecord({ date: YESTERDAY, statusAfter: 'sick' }),
    );

    expect(question.message).toContain('from Healthy to Sick');
    expect(await getHealthStatus()).toBe('healthy');
  });

  test('changes the status once confirmed', async () => {
    await addRecord();

    await addRecord(
      { date: YESTERDAY, statusAfter: 'sick' },
      { answers: { olderRecord: 'change' } },
    );

    expect(await getHealthStatus()).toBe('sick');
  });

  test.each([
    ['an earlier', YESTERDAY],
    ['the same', '2027-01-04T03:00:00.000Z'],
  ])(
    'with %s date can be corrected without restoring its status',
    async (_, date) => {
      const older = await addRecord({ date, statusAfter: 'sick' });
      await addRecord({ statusAfter: 'monitor' });

      await editRecord(
        reserve,
        older,
        { findings: 'Colic' },
        { answers: { olderRecord: 'keep' } },
      );

      expect(await getHealthStatus()).toBe('monitor');
    },
  );
});

describe('deleting', () => {
  test('the newest record restores the status before it', async () => {
    await addRecord({ date: YESTERDAY, statusAfter: 'monitor' });

    await reserve.saveConfirmed(
      deleteMedicalRecord,
      await addRecord({ statusAfter: 'critical' }),
    );

    expect(await getHealthStatus()).toBe('monitor');
  });

  test('an older record leaves the status', async () => {
    const older = await addRecord({ date: YESTERDAY, statusAfter: 'monitor' });
    await addRecord({ statusAfter: 'sick' });

    await reserve.saveConfirmed(deleteMedicalRecord, older);

    expect(await getHealthStatus()).toBe('sick');
  });
});
