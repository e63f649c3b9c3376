import { RecordNotFoundError } from '../../src/repo/errors';
import { listIncidents } from '../../src/services/incidents/queries';
import { STAFF_OPTIONS } from '../../src/services/optionSources';
import { findShift } from '../../src/services/shifts/queries';
import { deleteStaff } from '../../src/services/staff/commands';
import { listStaff } from '../../src/services/staff/queries';
import { advanceTask, cancelTask } from '../../src/services/tasks/commands';
import { listTasks } from '../../src/services/tasks/queries';
import { toInstant } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { listColumn } from '../support/queries';
import {
  addIncident,
  addShift,
  addStaff,
  addTask,
  editRecord,
} from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  getRefusal,
  LOCKED_MANAGER,
  MANAGER,
  TestReserve,
} from '../support/TestReserve';

let reserve;
let staff;

beforeEach(async () => {
  reserve = await TestReserve.create();
  staff = await addStaff(reserve);
});

describe('the built-in manager', () => {
  test('is not in the staff list', async () => {
    expect(await listColumn(reserve, 'name', listStaff, {})).toEqual([
      'Kilo 1',
    ]);
  });

  test('is named as the author of records', async () => {
    await addIncident(reserve);

    expect(
      await listColumn(reserve, 'reporterName', listIncidents, {}),
    ).toEqual(['Manager']);
  });

  test.each([
    ['task', addTask, 'assigneeId'],
    ['shift', addShift, 'staffId'],
  ])('takes no %s', async (_, addRecord, field) => {
    await expectFieldErrors(addRecord(reserve, { [field]: MANAGER.id }), {
      [field]: 'Choose an active member of staff',
    });
  });

  test('cannot be edited', async () => {
    await expectForbidden(addStaff(reserve, { id: MANAGER.id }));
  });

  test('cannot be deleted', async () => {
    await expect(reserve.saveConfirmed(deleteStaff, MANAGER)).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

test('a name of spaces is refused', async () => {
  await expectFieldErrors(addStaff(reserve, { name: '  ' }), {
    name: 'Name is required',
  });
});

test('a locked manager is asked for the PIN before a write', async () => {
  await expectForbidden(
    addStaff(reserve, {}, { actor: LOCKED_MANAGER }),
    'pinRequired',
  );
});

describe.each([
  [
    'deleting',
    (answers) =>
      reserve.saveCommand(deleteStaff, staff, {
        answers: { delete: 'confirm', ...answers },
      }),
  ],
  [
    'deactivating',
    (answers) => editRecord(reserve, staff, { active: false }, { answers }),
  ],
])('%s a person', (_, removeStaff) => {
  test('is blocked by an open task, and offers active colleagues', async () => {
    const colleague = await addStaff(reserve, { name: 'Kilo 2' });
    await addStaff(reserve, { name: 'Kilo 3', active: false });
    await addTask(reserve, { assigneeId: staff.id });

    const { question } = await getRefusal(removeStaff());

    expect(question.message).toContain('Kilo 1 has 1 open task');
    expect(question.choices).toMatchObject([{ value: colleague.id }]);
  });

  test('is blocked by a task in progress', async () => {
    const { id } = await addTask(reserve, { assigneeId: staff.id });
    await reserve.saveCommand(advanceTask, { id, fromStatus: 'open' });

    expect((await getRefusal(removeStaff())).key).toBe('reassign');
  });

  test('cannot reassign tasks to that same person', async () => {
    await addTask(reserve, { assigneeId: staff.id });

    expect((await getRefusal(removeStaff({ reassign: staff.id }))).key).toBe(
      'reassign',
    );
  });

  test('reassigns open tasks and leaves closed ones', async () => {
    const colleague = await addStaff(reserve, { name: 'Kilo 2' });
    await addTask(reserve, { assigneeId: staff.id });
    await reserve.saveCommand(
      cancelTask,
      await addTask(reserve, { assigneeId: staff.id }),
    );

    await removeStaff({ reassign: colleague.id });

    const listAssignees = (isOpen) =>
      listColumn(reserve, 'assigneeName', listTasks, { isOpen });
    expect(await listAssignees(true)).toEqual(['Kilo 2']);
    expect(await listAssignees(false)).toEqual(['Kilo 1']);
  });

  test.each(['06:00', '08:00'])(
    'at %s removes a shift that starts at 08:00',
    async (time) => {
      const { id } = await addShift(reserve, { staffId: staff.id });
      await reserve.openAt(START_DATE, time);

      await removeStaff();

      expect(await reserve.runQuery(findShift, id)).toBeNull();
    },
  );

  test.each([
    ['10:00', '10:00'],
    ['18:00', '16:00'],
  ])(
    'at %s leaves a shift from 08:00 to 16:00 ending at %s',
    async (time, expectedEnd) => {
      const { id } = await addShift(reserve, { staffId: staff.id });
      await reserve.openAt(START_DATE, time);

      await removeStaff();

      expect((await reserve.runQuery(findShift, id)).end).toBe(
        toInstant(START_DATE, expectedEnd),
      );
    },
  );

  test('removes them from pickers', async () => {
    await removeStaff();

    expect(await reserve.listRows(STAFF_OPTIONS.listOptions, '')).toEqual([]);
  });
});

test('a deleted person leaves the list and keeps their name in history', async () => {
  await addIncident(reserve, {}, { actor: { ...staff, pinState: 'locked' } });

  await reserve.saveConfirmed(deleteStaff, staff);

  expect(await reserve.listRows(listStaff, {})).toEqual([]);
  expect(await listColumn(reserve, 'reporterName', listIncidents, {})).toEqual([
    'Kilo 1',
  ]);
});
