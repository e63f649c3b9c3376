import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTask } from '../../src/services/tasks/commands';
import { toInstant, DAY_MS, HOUR_MS } from '../../src/utils/dates';
import { START_DATE } from '../support/createTestDevice';
import {
  addStaff,
  addTask,
  addElephant,
  addItem,
  addSchedule,
} from '../support/records';
import { TestReserve } from '../support/TestReserve';
import {
  advanceMinutes,
  enterPin,
  flushUpdates,
  pressControl,
  renderApp,
  restartApp,
} from './renderApp';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
  const elephant = await addElephant(reserve);
  const hay = await addItem(reserve);
  await addSchedule(reserve, { elephantIds: [elephant.id], itemId: hay.id });
  await renderApp(reserve.device);
});

async function markRoundFed() {
  await pressControl(/feeding due/);
  await pressControl(/07:00/);
  await pressControl('Mark all fed');
  reserve.device.databases.statements = [];
  await enterPin();
}

test('an alert appears when the minute turns, without a tap', async () => {
  await advanceMinutes(reserve.device, 120);

  expect(screen.getByLabelText(/^Alerts, unread: 1\./)).toBeOnTheScreen();
});

test('alerts are generated on return to the foreground', async () => {
  reserve.clock.advance(2 * HOUR_MS);
  const [, onAppStateChange] = AppState.addEventListener.mock.calls.at(-1);
  act(() => onAppStateChange('active'));
  await flushUpdates();

  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

test('a save does not refresh a covered screen until it shows again', async () => {
  await markRoundFed();
  expect(reserve.device.databases.statements.join()).not.toContain(
    'openIncidentCount',
  );

  await pressControl('Home');
  expect(screen.getByText('0 feedings due')).toBeOnTheScreen();
});

test('a save does not refresh a visible query whose tables are unchanged', async () => {
  await pressControl('Settings');
  await pressControl('Make a recovery code');
  await enterPin();
  await pressControl('I have written it down');
  await pressControl('Replace the recovery code');
  reserve.device.databases.statements = [];
  await enterPin();

  expect(reserve.device.databases.statements.join()).not.toContain(
    'FROM alert',
  );
});

test('an idle Dashboard runs no statements after the manager unlocks', async () => {
  await markRoundFed();
  await pressControl('Home');
  reserve.device.databases.statements = [];
  await flushUpdates();

  expect(reserve.device.databases.statements).toEqual([]);
});

test('the notice after a round undoes it', async () => {
  await markRoundFed();
  await pressControl('Undo');

  expect(screen.getByText(/0 of 1 logged/)).toBeOnTheScreen();
});

test('an Undo notice does not follow the user to a new screen', async () => {
  await markRoundFed();
  await pressControl(/^Alerts,/);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('finishing an overdue task marks its alert read', async () => {
  const ranger = await addStaff(reserve);
  const { id } = await addTask(reserve, {
    assigneeId: ranger.id,
    dueAt: toInstant(START_DATE, '05:00'),
  });
  await reserve.saveCommand(advanceTask, { id, fromStatus: 'open' });
  await pressControl(/^Alerts,/);
  await pressControl(/Sweep for snares ·/);
  await pressControl(/^Mark done/);
  await enterPin();

  expect(screen.getByLabelText('Alerts, no unread alerts')).toBeOnTheScreen();
});

test('after a jump of over 35 days, missed feedings are filled in once the date is confirmed', async () => {
  reserve.clock.advance(40 * DAY_MS);
  await restartApp(reserve.device);
  await pressControl('The date is right');

  expect(screen.getByLabelText(/^Alerts, unread: 40\./)).toBeOnTheScreen();
});

test('a failed read offers a retry', async () => {
  reserve.device.databases.getFailure = (text) =>
    text.includes('FROM inventoryItem')
      ? new Error('disk I/O error')
      : undefined;
  await pressControl(/Low stock/);
  reserve.device.databases.getFailure = () => undefined;
  await pressControl('Try again');

  expect(screen.getByText('Hay')).toBeOnTheScreen();
});

test('a rendering error is caught, and a retry brings the app back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  reserve.selectRows("UPDATE elephant SET healthStatus = 'no such status'");
  await pressControl(/\d+ elephants?/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  await pressControl('Try again');
  expect(screen.getByText('Open incidents')).toBeOnTheScreen();
});

test('a report period without records says so', async () => {
  await pressControl('Reports');

  expect(screen.getAllByText('No data for this period')).toHaveLength(5);
});
