import { fireEvent, screen } from '@testing-library/react-native';
import { listMyDrafts } from '../../src/services/drafts/queries';
import { addItem } from '../support/records';
import { TestReserve } from '../support/TestReserve';
import {
  enterPin,
  fillField,
  openElephantForm,
  pressControl,
  renderApp,
} from './renderApp';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
  await addItem(reserve);
  await renderApp(reserve.device);
});

test('a full disk is explained, and the form keeps its contents', async () => {
  await openElephantForm();
  reserve.device.databases.getFailure = (text) =>
    text === 'COMMIT' ? new Error('database or disk is full') : undefined;
  await pressControl('Save elephant');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

  await pressControl('OK');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nalumbe');
});

test('a double tap on Save saves once', async () => {
  await pressControl(/Low stock/);
  await pressControl(/Hay/);
  await pressControl('Adjust stock');
  await enterPin();
  await fillField('Quantity', '5');
  fireEvent.press(screen.getByLabelText('Save adjustment'));
  await pressControl('Save adjustment');

  expect(screen.getByText('105 kg')).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await openElephantForm();
  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nalumbe');
});

test.each([
  ['saving', ['Save elephant']],
  ['discarding', ['Cancel', 'Discard']],
])('%s a form removes its draft', async (_, buttons) => {
  await openElephantForm();
  expect(await reserve.runQuery(listMyDrafts)).toHaveLength(1);

  for (const button of buttons) {
    await pressControl(button);
  }

  expect(await reserve.runQuery(listMyDrafts)).toEqual([]);
});

test('a typed PIN is never kept in a draft', async () => {
  await pressControl('Settings');
  await pressControl('Change PIN');
  await fillField('New PIN', '135790');

  expect(await reserve.runQuery(listMyDrafts)).toEqual([]);
});

test('a missing food item can be added without losing the schedule form', async () => {
  await pressControl(/feedings due/);
  await pressControl('Add feeding schedule');
  await enterPin();
  await fillField('Quantity', '3');
  await pressControl(/^Food item/);
  await pressControl('New');
  await fillField('Name', 'Milk');
  await fillField('Unit', 'L');
  await pressControl('Save item');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
});

test('a stock count writes the difference', async () => {
  await pressControl(/Low stock/);
  await pressControl('Stock count');
  await enterPin();
  await fillField('Hay', '92,5');
  await pressControl('Save count');
  await pressControl(/Hay/);

  expect(screen.getByText('−7.5 kg')).toBeOnTheScreen();
});

test('a reversed report period gets a message at its field', async () => {
  await pressControl('Reports');
  await pressControl('Custom', 'radio');
  await pressControl(/^From: /);
  await pressControl('Next month');
  await pressControl('20 Jan 2027');

  expect(
    screen.getByText('The end cannot be before the start'),
  ).toBeOnTheScreen();
});
