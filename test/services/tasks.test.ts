import { ForbiddenError } from '../../src/rules/permissions';
import { deleteStaff } from '../../src/services/staff/commands';
import {
  advanceTask,
  cancelTask,
  reopenTask,
} from '../../src/services/tasks/commands';
import { findTask, listTasks } from '../../src/services/tasks/queries';
import { toInstant } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import { listColumn } from '../support/queries';
import { addRanger, addTask } from '../support/records';
import {
  expectFieldErrors,
  expectForbidden,
  TestReserve,
} from '../support/TestReserve';

let reserve;
let ranger;

beforeEach(async () => {
  reserve = await TestReserve.create();
  ranger = await addRanger(reserve);
});

function assignTask(overrides) {
  return addTask(reserve, { assigneeId: ranger.id, ...overrides });
}

function advanceFrom({ id }, fromStatus, actor = ranger) {
  return reserve.saveCommand(advanceTask, { id, fromStatus }, { actor });
}

async function finishTask(task) {
  await advanceFrom(task, 'open');
  await advanceFrom(task, 'in_progress');
}

function getTask({ id }) {
  return reserve.runQuery(findTask, id);
}

function listOpenTasks() {
  return reserve.listRows(listTasks, { isOpen: true });
}

test('a task needs a title and an assignee', async () => {
  await expectFieldErrors(assignTask({ title: ' ', assigneeId: null }), {
    title: 'Title is required',
    assigneeId: 'Assignee is required',
  });
});

test('open tasks are ordered by deadline, then by priority', async () => {
  await assignTask({ title: 'low', priority: 'low' });
  await assignTask({ title: 'high', priority: 'high' });
  await assignTask({
    title: 'overdue',
    priority: 'low',
    dueAt: toInstant(START_DATE, '05:00'),
  });

  expect(
    await listColumn(reserve, 'title', listTasks, { isOpen: true }),
  ).toEqual(['overdue', 'high', 'low']);
});

test('a ranger cannot list all tasks', async () => {
  await expect(
    reserve.runQueryAs(ranger, listTasks, { limit: 10 }, { isOpen: true }),
  ).rejects.toThrow(ForbiddenError);
});

describe('the next-state button', () => {
  test('advances once on a double tap', async () => {
    const task = await assignTask();

    await Promise.all([advanceFrom(task, 'open'), advanceFrom(task, 'open')]);

    expect((await getTask(task)).status).toBe('in_progress');
  });

  test('stops at done, with the time of completion', async () => {
    const task = await assignTask();
    await finishTask(task);

    await advanceFrom(task, 'done');

    expect(await getTask(task)).toMatchObject({
      status: 'done',
      completedAt: reserve.clock.now,
    });
  });

  test('leaves a cancelled task cancelled', async () => {
    const task = await assignTask();
    await reserve.saveCommand(cancelTask, task);

    await advanceFrom(task, 'cancelled');

    expect((await getTask(task)).status).toBe('cancelled');
  });

  test('is refused to another ranger', async () => {
    await expectForbidden(
      advanceFrom(await assignTask(), 'open', await addRanger(reserve)),
    );
  });
});

describe('reopening', () => {
  test('clears the time of completion', async () => {
    const task = await assignTask();
    await finishTask(task);

    await reserve.saveCommand(reopenTask, task);

    expect(await getTask(task)).toMatchObject({
      status: 'open',
      completedAt: null,
    });
  });

  test('leaves a task in progress as it is', async () => {
    const task = await assignTask();
    await advanceFrom(task, 'open');

    await reserve.saveCommand(reopenTask, task);

    expect((await getTask(task)).status).toBe('in_progress');
  });

  test('is refused once the assignee is deleted', async () => {
    const task = await assignTask();
    await finishTask(task);
    await reserve.saveConfirmed(deleteStaff, ranger);

    await expectFieldErrors(reserve.saveCommand(reopenTask, task), {
      root: expect.stringContaining('Kilo 1 is no longer active'),
    });
  });
});

describe('a repeating task', () => {
  /** Finishes the one open task, and returns the deadline of its successor. */
  async function finishOpenTask() {
    await finishTask((await listOpenTasks())[0]);
    return (await listOpenTasks())[0].dueAt;
  }

  test.each([
    ['daily', '2027-01-05'],
    ['weekly', '2027-01-11'],
    ['monthly', '2027-02-04'],
  ])('that is %s returns on %s', async (repeat, expectedDate) => {
    await assignTask({ repeat });

    expect(await finishOpenTask()).toBe(toInstant(expectedDate, '17:00'));
  });

  test('on the 31st returns to the 31st after February', async () => {
    await assignTask({
      repeat: 'monthly',
      dueAt: toInstant('2027-01-31', '09:00'),
    });

    expect(await finishOpenTask()).toBe(toInstant('2027-02-28', '09:00'));
    expect(await finishOpenTask()).toBe(toInstant('2027-03-31', '09:00'));
  });

  test('finished weeks late returns on its next weekday', async () => {
    await assignTask({ repeat: 'weekly' });
    await reserve.openAt('2027-01-20', '12:00');

    expect(await finishOpenTask()).toBe(toInstant('2027-01-25', '17:00'));
  });

  test('keeps its local time across daylight saving', async () => {
    setTimeZone('Europe/Berlin');
    await assignTask({ repeat: 'daily', dueAt: '2027-03-27T08:00:00.000Z' });

    expect(await finishOpenTask()).toBe('2027-03-28T07:00:00.000Z');
  });

  test('reopened and finished again has one successor', async () => {
    const task = await assignTask({ repeat: 'daily' });
    await finishTask(task);

    await reserve.saveCommand(reopenTask, task);
    await finishTask(task);

    expect(await listOpenTasks()).toMatchObject([
      { status: 'open', repeat: 'daily', title: task.title },
    ]);
  });

  test('ends when it is cancelled', async () => {
    await reserve.saveCommand(
      cancelTask,
      await assignTask({ repeat: 'daily' }),
    );

    expect(await listOpenTasks()).toEqual([]);
  });
});
