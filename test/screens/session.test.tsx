import { screen } from '@testing-library/react-native';
import { addStaff } from '../support/records';
import { TestReserve } from '../support/TestReserve';
import {
  advanceMinutes,
  enterPin,
  fillField,
  openElephantForm,
  pressControl,
  renderApp,
  restartApp,
} from './renderApp';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
  await addStaff(reserve);
  await renderApp(reserve.device);
});

async function switchToRanger() {
  await pressControl(/^Who's On/);
  await pressControl(/Kilo 1/);
}

test('the active ranger survives a restart', async () => {
  await switchToRanger();
  await restartApp(reserve.device);

  expect(screen.getByLabelText("Who's On: Kilo 1")).toBeOnTheScreen();
});

test('a switch of user returns to the Dashboard', async () => {
  await pressControl('Settings');
  await switchToRanger();

  expect(screen.getByText('Open incidents')).toBeOnTheScreen();
});

test('a ranger needs the PIN to become the manager', async () => {
  await switchToRanger();
  await pressControl(/^Who's On/);
  await pressControl(/Needs the PIN/);
  await enterPin('1111');
  await pressControl('Close');

  expect(screen.getByLabelText("Who's On: Kilo 1")).toBeOnTheScreen();
});

test('a ranger is offered no data settings', async () => {
  await switchToRanger();
  await pressControl('Settings');

  expect(screen.getByText('Display')).toBeOnTheScreen();
  expect(screen.queryByText('Back up')).toBeNull();
});

test('the manager unlock does not survive a restart', async () => {
  await openElephantForm();
  await restartApp(reserve.device);
  await pressControl('Continue');
  await pressControl('Save elephant');

  expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
});

test('a manager stays unlocked after 4 idle minutes', async () => {
  await openElephantForm();
  await advanceMinutes(reserve.device, 4);
  await pressControl('Save elephant');

  expect(screen.getByText('1 active')).toBeOnTheScreen();
});

test('after 5 idle minutes a save asks for the PIN and keeps the form', async () => {
  await openElephantForm();
  await advanceMinutes(reserve.device, 5);
  await pressControl('Save elephant');
  await enterPin();

  expect(screen.getByText('Nalumbe')).toBeOnTheScreen();
});

test('changing the PIN asks for the current one first', async () => {
  await pressControl('Settings');
  await pressControl('Change PIN');
  await fillField('New PIN', '135790');
  await fillField('Confirm PIN', '135790');
  await pressControl('Save PIN');
  await enterPin();

  expect(await reserve.services.pinGate.checkPin('135790')).toEqual({
    status: 'accepted',
  });
});

test('the text size survives a restart', async () => {
  await pressControl('Settings');
  await pressControl('Largest', 'radio');
  await restartApp(reserve.device);

  expect(screen.getByText('Open incidents')).toHaveStyle({ fontSize: 22 });
});
