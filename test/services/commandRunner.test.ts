import { toElephantValues } from '../../src/rules/elephants';
import { listAlertGroups } from '../../src/services/alerts/queries';
import { saveElephant } from '../../src/services/elephants/commands';
import { listItems } from '../../src/services/inventory/queries';
import { addIncident, addItem } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

function failStatementsMatching(pattern) {
  reserve.device.databases.getFailure = (text) =>
    pattern.test(text) ? new Error('disk I/O error') : undefined;
}

test('invalid input is answered by field', async () => {
  const result = await reserve.runCommand(saveElephant, toElephantValues(null));

  expect(result).toEqual({
    status: 'invalid',
    fieldErrors: { name: 'Name is required', idTag: 'ID tag is required' },
  });
});

test('a failed write leaves no part of the command behind', async () => {
  failStatementsMatching(/INSERT INTO stockMovement/);

  await expect(addItem(reserve)).rejects.toThrow('disk I/O error');

  expect(await reserve.listRows(listItems, {})).toEqual([]);
});

test('a failed alert pass does not fail the save, and the next pass raises the alert', async () => {
  failStatementsMatching(/INSERT INTO alert/);
  await addIncident(reserve, { severity: 'high' });
  expect(reserve.alertPassOutcomes.at(-1).status).toBe('failed');

  reserve.device.databases.getFailure = () => undefined;
  await reserve.services.runner.runAlertPass();

  expect(await reserve.listRows(listAlertGroups, false)).toMatchObject([
    { kind: 'incident' },
  ]);
});

test('an alert pass reports a conflict on anything but the dedupe key', async () => {
  reserve.selectRows('CREATE UNIQUE INDEX one_alert_per_kind ON alert (kind)');
  await addIncident(reserve, { severity: 'high' });

  await addIncident(reserve, { severity: 'high' });

  expect(reserve.alertPassOutcomes.at(-1).error.message).toContain('UNIQUE');
});
